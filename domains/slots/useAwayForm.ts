import { useState } from 'react';

import { isUpcoming, type Match } from '@/core/model/match';
import type { Absence } from '@/core/model/user';
import { isAwayOn, withDayPicked } from '@/core/slots/away';
import { describeAway } from '@/core/slots/wording';
import type { CalendarDate } from '@/core/time/types';
import { useNow } from '@/domains/app/useNow';
import { showFailure, showSuccess } from '@/domains/feedback/toasts';
import { useCall } from '@/domains/feedback/useCall';
import { useMatches } from '@/domains/matches/useMatches';

import { useLocalClock } from './useLocalClock';
import { useSlots } from './useSlots';

/** A new absence. One that cancels matches is saved only once the member has seen those. */
export function useAwayForm(onSaved: () => void) {
  const now = useNow();
  const slots = useSlots().data ?? [];
  const allMatches = useMatches().data ?? [];
  const [away, setAway] = useState<Absence | null>(null);
  const [shownMatches, setShownMatches] = useState<Match[]>([]);
  const isCleared = ({ date }: { date: CalendarDate }) => away !== null && isAwayOn(date, [away]);
  const matches = allMatches.filter((match) => isUpcoming(match, now) && isCleared(match));
  const keepPlans = () => setShownMatches([]);

  const { run, isPending } = useCall('setAway', {
    onDone() {
      if (away) showSuccess(`Away ${describeAway(away)}`);
      onSaved();
    },
    onRefused({ message }) {
      showFailure(message);
      keepPlans();
    },
  });
  const save = () => run({ away, shownMatchIds: shownMatches.map(({ id }) => id) });

  return {
    today: useLocalClock(now).date,
    away,
    pick: (date: CalendarDate) => setAway(withDayPicked(away, date)),
    clearedSlots: slots.filter((slot) => slot.state === 'open' && isCleared(slot)).length,
    cancelledMatches: matches.length,
    shownMatches,
    keepPlans,
    isSaving: isPending,
    submit: matches.length > 0 ? () => setShownMatches(matches) : save,
    save,
  };
}
