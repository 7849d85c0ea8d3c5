import { useState } from 'react';

import { Field } from '@/components/ui/field';
import { useServices } from '@/domains/app/services';
import { useCall } from '@/domains/feedback/useCall';
import { useMember } from '@/domains/session/member';
import { LeaveGuard, useLeaveSaved } from '@/navigation/leave-guard';
import type { ScreenProps } from '@/navigation/routes';

import { PositionPicker } from './position-picker';

export function SavedPlaceEditorScreen({ route }: ScreenProps<'SavedPlaceEditor'>) {
  const { newId } = useServices();
  const place = useMember().savedPlaces.find(({ id }) => id === route.params?.placeId);
  const [id] = useState(() => place?.id ?? newId());
  const [name, setName] = useState(place?.name ?? '');
  const [error, setError] = useState<string>();
  const save = useCall('saveOwnPlace', {
    onDone: useLeaveSaved(),
    onRefused: ({ message }) => setError(message),
  });

  return (
    <>
      <PositionPicker
        start={place}
        confirmLabel="Save location"
        pending={save.isPending}
        onPick={({ lat, lng }) => save.run({ id, name, lat, lng })}
      >
        <Field
          label="Name"
          placeholder="Client’s office"
          value={name}
          onChangeText={setName}
          error={error}
        />
      </PositionPicker>
      <LeaveGuard hasChanges={name !== (place?.name ?? '')} />
    </>
  );
}
