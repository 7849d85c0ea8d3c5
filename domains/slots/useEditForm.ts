import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import type { Scope } from '@/core/calls/slots';
import type { Slot, SlotSettings } from '@/core/model/slot';
import { settingsOf } from '@/core/slots/draft';
import { countOf } from '@/core/text/countOf';
import { showSuccess } from '@/domains/feedback/toasts';

import { useSaveSlots } from './useSaveSlots';
import { useSeries } from './useSlots';

export function useEditForm(slot: Slot, onSaved: () => void) {
  const series = useSeries(slot);
  const [draft, setDraft] = useState(() => settingsOf(slot));
  const [scope, setScope] = useState<Scope>('date');
  // A weekly limit belongs to the whole series.
  const settings = scope === 'series' ? draft : { ...draft, perWeek: slot.perWeek };

  const saving = useSaveSlots('editSlot', { slotId: slot.id, settings, scope }, (dates) => {
    showSuccess(`${countOf(dates.length, 'slot')} changed`);
    onSaved();
  });

  return {
    ...saving,
    settings,
    series,
    scope,
    setScope,
    seriesId: slot.seriesId,
    dates: (scope === 'series' ? series.openSlots : [slot]).map(({ date }) => date),
    change: (change: Partial<SlotSettings>) => setDraft((earlier) => ({ ...earlier, ...change })),
    hasChanges: !isEqual(settings, settingsOf(slot)),
  };
}

/** What the forms for new slots, for an edit and for a routine have in common. */
export type SlotForm = Omit<ReturnType<typeof useEditForm>, 'series' | 'scope' | 'setScope'>;
