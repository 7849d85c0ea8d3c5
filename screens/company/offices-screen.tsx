import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Heading } from '@/components/ui/heading';
import { Column } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useCompany } from '@/domains/company/useCompany';
import type { ScreenProps } from '@/navigation/routes';

import { OfficeCard } from './office-card';

export function OfficesScreen({ navigation }: ScreenProps<'Offices'>) {
  const edit = (officeId?: string) => navigation.navigate('OfficeEditor', { officeId });

  return (
    <Screen footer={<Button label="Add an office" icon="add" onPress={() => edit()} />}>
      <Loaded from={useCompany()}>
        {(company) =>
          company?.offices.length ? (
            <>
              <Heading
                eyebrow={company.name}
                title="Where you work"
                message="One tap makes an office a member’s location."
              />
              <Column gap="md">
                {company.offices.map((office) => (
                  <OfficeCard key={office.id} office={office} onEdit={() => edit(office.id)} />
                ))}
              </Column>
            </>
          ) : (
            <EmptyState
              icon="business"
              title="No offices yet"
              message="Add them once, and members pick theirs as their location in one tap."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
