import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Heading } from '@/components/ui/heading';
import { Column } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import type { Company } from '@/core/model/company';
import { useCompany } from '@/domains/company/useCompany';
import type { ScreenProps } from '@/navigation/routes';

import { CompanyPlaceRow } from './company-place-row';
import { OfficeCard } from './office-card';

function Offices({ company: { name, offices, places } }: { company: Company }) {
  if (offices.length === 0) {
    return (
      <EmptyState
        icon="business"
        title="No offices yet"
        message="Add them once, and members pick theirs as their location in one tap."
      />
    );
  }
  return (
    <>
      <Heading
        eyebrow={name}
        title="Where you work"
        message="Members pick an office in one tap, and can share their own. You can rename or delete any of them."
      />
      <Column gap="md">
        {offices.map((office) => (
          <OfficeCard
            key={office.id}
            office={office}
            places={places.filter(({ officeId }) => officeId === office.id)}
          />
        ))}
      </Column>
    </>
  );
}

/** A place outlasts its office, as any member can withdraw an office that they shared. */
function PlacesWithoutOffice({ company: { offices, places } }: { company: Company }) {
  const left = places.filter(({ officeId }) => !offices.some(({ id }) => id === officeId));
  if (left.length === 0) return null;
  return (
    <Section title="Places without an office" aside="Not suggested">
      <RowGroup>
        {left.map((place) => (
          <CompanyPlaceRow key={place.id} place={place} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function OfficesScreen({ navigation }: ScreenProps<'Offices'>) {
  const add = () => navigation.navigate('OfficeEditor');

  return (
    <Screen footer={<Button label="Add an office" icon="add" onPress={add} />}>
      <Loaded from={useCompany()}>
        {(company) =>
          company && (
            <>
              <Offices company={company} />
              <PlacesWithoutOffice company={company} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
