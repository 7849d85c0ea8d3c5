import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Dialog } from '@/components/ui/dialog';
import { FieldNote } from '@/components/ui/field-note';
import { FormField } from '@/components/ui/form-field';
import { Heading } from '@/components/ui/heading';
import { Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import type { CompanyPlace } from '@/core/model/company';
import { useCompany } from '@/domains/company/useCompany';
import { useCompanyPlaceForm } from '@/domains/company/useCompanyPlaceForm';
import { useCall } from '@/domains/feedback/useCall';
import { LeaveGuard, useLeaveSaved } from '@/navigation/leave-guard';
import type { ScreenProps } from '@/navigation/routes';

function DeletePlace({ place }: { place: CompanyPlace }) {
  const [isAsking, setAsking] = useState(false);
  const deletion = useCall('deleteCompanyPlace', { onDone: useLeaveSaved() });

  return (
    <>
      <Button label="Delete this place" variant="danger" onPress={() => setAsking(true)} />
      {isAsking && (
        <Dialog
          title={`Delete ${place.name}?`}
          message="Plans to meet there stay as they are."
          confirm={{
            label: 'Delete place',
            onPress: () => deletion.run({ placeId: place.id }),
            pending: deletion.isPending,
          }}
          destructive
          closeLabel="Keep it"
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function CompanyPlaceScreen({ route: { params } }: ScreenProps<'CompanyPlace'>) {
  const offices = useCompany().data?.offices ?? [];
  const form = useCompanyPlaceForm(params, useLeaveSaved());

  return (
    <Screen footer={<Button label="Save place" pending={form.isSaving} onPress={form.submit} />}>
      <Heading
        eyebrow="Company place"
        title="A place to meet"
        message="It is suggested first when colleagues meet near its office."
      />
      <FormField control={form.control} name="name" label="Place name" placeholder="Canteen" />
      <FormField
        control={form.control}
        name="note"
        label="Where to meet"
        placeholder="by the tray return"
        hint="Optional. It helps people to find each other."
      />
      <Section title="Office">
        <Row wrap>
          {offices.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              selected={id === form.office.id}
              onPress={() => form.office.choose(id)}
            />
          ))}
        </Row>
        <FieldNote error={form.office.error} />
      </Section>
      {'id' in params && <DeletePlace place={params} />}
      <LeaveGuard hasChanges={form.hasChanges} />
    </Screen>
  );
}
