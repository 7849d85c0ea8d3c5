import { isEqual, xor } from 'es-toolkit';
import { useState } from 'react';

import type { Repeat, SlotSettings } from '@/core/model/slot';
import { datesAhead } from '@/core/slots/dates';
import { dropHiddenSettings } from '@/core/slots/draft';
import { useNow } from '@/domains/app/useNow';
import { showSuccess } from '@/domains/feedback/toasts';

import { useLocalClock } from './useLocalClock';
import { useSaveSlots } from './useSaveSlots';

export function useRoutineForm(repeat: Repeat, onSaved: () => void) {
  const { id: repeatId, skippedDates } = repeat;
  const [draft, setDraft] = useState(repeat.settings);
  const [weekdays, setWeekdays] = useState(repeat.weekdays);
  const settings = dropHiddenSettings(draft, weekdays);
  const clock = useLocalClock(useNow(), settings.placeId);

  const saving = useSaveSlots('editRepeat', { repeatId, settings, weekdays, skippedDates }, () => {
    showSuccess('Routine changed');
    onSaved();
  });

  return {
    ...saving,
    settings,
    weekdays,
    toggleWeekday: (weekday: number) => setWeekdays(xor(weekdays, [weekday])),
    seriesId: repeatId,
    dates: datesAhead(weekdays, settings.startTime, clock),
    change: (change: Partial<SlotSettings>) => setDraft((earlier) => ({ ...earlier, ...change })),
    hasChanges: !isEqual(draft, repeat.settings) || xor(weekdays, repeat.weekdays).length > 0,
  };
}
