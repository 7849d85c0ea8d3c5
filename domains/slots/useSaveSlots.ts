import { useState } from 'react';

import type { CallInput } from '@/core/calls';
import type { SaveReply } from '@/core/calls/slots';
import type { CalendarDate } from '@/core/time/types';
import { useCall } from '@/domains/feedback/useCall';

/** A call that saves slots, or else names the dates that clash. Saving again then skips those. */
export function useSaveSlots<Name extends 'postSlots' | 'editSlot' | 'editRepeat'>(
  name: Name,
  input: CallInput<Name> & { skippedDates?: CalendarDate[] },
  onSaved: (dates: CalendarDate[]) => void,
) {
  const [clashes, setClashes] = useState<CalendarDate[]>([]);
  const { run, isPending } = useCall(name, {
    onDone({ outcome, dates }: SaveReply) {
      setClashes(outcome === 'clash' ? dates : []);
      if (outcome === 'saved') onSaved(dates);
    },
  });

  return {
    isSaving: isPending,
    save: () => run({ ...input, skippedDates: [...(input.skippedDates ?? []), ...clashes] }),
    clashes,
    dismissClashes: () => setClashes([]),
  };
}
