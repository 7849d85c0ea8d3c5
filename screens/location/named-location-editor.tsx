import { useState } from 'react';

import { Field } from '@/components/ui/field';
import type { Position } from '@/core/geo/position';
import { useServices } from '@/domains/app/services';
import { useCall } from '@/domains/feedback/useCall';
import { LeaveGuard, useLeaveSaved } from '@/navigation/leave-guard';

import { PositionPicker } from './position-picker';

const WORDS = {
  saveOffice: { label: 'Office name', placeholder: 'Head office', confirm: 'Save office' },
  saveOwnPlace: { label: 'Name', placeholder: 'Client’s office', confirm: 'Save location' },
};

type Props = {
  savesWith: keyof typeof WORDS;
  /** Undefined for a new one. */
  saved: (Position & { id: string; name: string }) | undefined;
};

export function NamedLocationEditor({ savesWith, saved }: Props) {
  const { newId } = useServices();
  const [id] = useState(() => saved?.id ?? newId());
  const [{ name, error }, setEntry] = useState<{ name: string; error?: string }>({
    name: saved?.name ?? '',
  });
  const [hasMoved, setMoved] = useState(false);
  const save = useCall(savesWith, {
    onDone: useLeaveSaved(),
    onRefused: ({ message }) => setEntry({ name, error: message }),
  });
  const { label, placeholder, confirm } = WORDS[savesWith];

  return (
    <>
      <PositionPicker
        start={saved}
        confirmLabel={confirm}
        pending={save.isPending}
        onPick={({ lat, lng }) => save.run({ id, name, lat, lng })}
        onMove={() => setMoved(true)}
      >
        <Field
          label={label}
          placeholder={placeholder}
          value={name}
          onChangeText={(typed) => setEntry({ name: typed })}
          error={error}
        />
      </PositionPicker>
      <LeaveGuard hasChanges={hasMoved || name !== (saved?.name ?? '')} />
    </>
  );
}
