import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import type { Scope } from '@/core/calls/slots';
import type { Slot, SlotSettings } from '@/core/model/slot';
import { settingsOf } from '@/core/slots/draft';
import { countOf } from '@/core/text/countOf';
import type { CalendarDate } from '@/core/time/types';
import { showSuccess } from '@/domains/feedback/toasts';
import { useCall } from '@/domains/feedback/useCall';

import { useSeries } from './useSlots';

export function useEditForm(slot: Slot, onSaved: () => void) {
  const series = useSeries(slot);
  const [settings, setSettings] = useState(() => settingsOf(slot));
  const [scope, setScope] = useState<Scope>('date');
  const [clashes, setClashes] = useState<CalendarDate[]>([]);

  const edit = useCall('editSlot', {
    onDone({ outcome, dates }) {
      setClashes(outcome === 'clash' ? dates : []);
      if (outcome === 'clash') return;
      showSuccess(`${countOf(dates.length, 'slot')} changed`);
      onSaved();
    },
  });

  return {
    settings,
    series,
    scope,
    setScope,
    seriesId: slot.seriesId,
    dates: (scope === 'series' ? series.openSlots : [slot]).map(({ date }) => date),
    change: (change: Partial<SlotSettings>) =>
      setSettings((earlier) => ({ ...earlier, ...change })),
    hasChanges: !isEqual(settings, settingsOf(slot)),
    isSaving: edit.isPending,
    save: () => edit.run({ slotId: slot.id, settings, scope, skippedDates: clashes }),
    clashes,
    dismissClashes: () => setClashes([]),
  };
}

/** What the forms for new slots and for an edit have in common. */
export type SlotForm = Omit<ReturnType<typeof useEditForm>, 'series' | 'scope' | 'setScope'>;
