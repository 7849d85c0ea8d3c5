import { useState } from 'react';

import { Field } from '@/components/ui/field';
import { useCompany } from '@/domains/company/useCompany';
import { useOfficeForm } from '@/domains/company/useOfficeForm';
import { LeaveGuard, useLeaveSaved } from '@/navigation/leave-guard';
import type { ScreenProps } from '@/navigation/routes';
import { PositionPicker } from '@/screens/location/position-picker';

export function OfficeEditorScreen({ route }: ScreenProps<'OfficeEditor'>) {
  const office = useCompany().data?.offices.find(({ id }) => id === route.params?.officeId);
  const form = useOfficeForm(office, useLeaveSaved());
  const [hasMoved, setMoved] = useState(false);

  return (
    <>
      <PositionPicker
        start={office}
        confirmLabel="Save office"
        pending={form.isSaving}
        onPick={form.saveAt}
        onMove={() => setMoved(true)}
      >
        <Field
          label="Office name"
          placeholder="Head office"
          value={form.name}
          onChangeText={form.changeName}
          error={form.error}
        />
      </PositionPicker>
      <LeaveGuard hasChanges={form.hasChanges || hasMoved} />
    </>
  );
}
