import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import type { Slot, SlotSettings } from '@/core/model/slot';
import { isAwayOn } from '@/core/slots/away';
import { datesAhead, weekdayOf } from '@/core/slots/dates';
import { defaultSettings, settingsOf } from '@/core/slots/draft';
import { countOf } from '@/core/text/countOf';
import type { CalendarDate } from '@/core/time/types';
import { useServices } from '@/domains/app/services';
import { useNow } from '@/domains/app/useNow';
import { showSuccess } from '@/domains/feedback/toasts';
import { useCall } from '@/domains/feedback/useCall';
import { useMember } from '@/domains/session/member';

import { useLastWaitChoice } from './useLastWaitChoice';
import { useLocalClock } from './useLocalClock';

type Draft = SlotSettings & { weekdays: number[]; repeats: boolean };

/** New slots, which start from the member's defaults or from a slot that they post again. */
export function usePostForm(original: Slot | null, onPosted: () => void) {
  const { newId } = useServices();
  const member = useMember();
  const clock = useLocalClock(useNow());
  const lastChoice = useLastWaitChoice();
  const [changes, setChanges] = useState<Partial<Draft>>({});
  const [seriesId, setSeriesId] = useState(newId);
  const [clashes, setClashes] = useState<CalendarDate[]>([]);

  const initial: Draft = {
    ...(original ? settingsOf(original) : defaultSettings(member, lastChoice.waitsForNew)),
    weekdays: original ? [weekdayOf(original.date)] : [],
    repeats: false,
  };
  const draft = { ...initial, ...changes };
  const { weekdays, repeats, ...settings } = draft;

  const post = useCall('postSlots', {
    onDone({ outcome, dates }) {
      setClashes(outcome === 'clash' ? dates : []);
      if (outcome === 'clash') return;
      lastChoice.remember(settings.waitsForNew);
      showSuccess(`${countOf(dates.length, 'slot')} posted`);
      onPosted();
    },
  });

  return {
    settings,
    weekdays,
    repeats,
    clock,
    seriesId,
    dates: datesAhead(weekdays, settings.startTime, clock).filter(
      (date) => !isAwayOn(date, member.away),
    ),
    change: (change: Partial<Draft>) => {
      setChanges((earlier) => ({ ...earlier, ...change }));
      // Only the very same draft is a retry. Under the old id, a changed one could be reported as saved.
      setSeriesId(newId());
    },
    hasChanges: !isEqual(draft, initial),
    isSaving: post.isPending,
    save: () => post.run({ seriesId, settings, weekdays, repeats, skippedDates: clashes }),
    clashes,
    dismissClashes: () => setClashes([]),
  };
}
