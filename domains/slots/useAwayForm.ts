import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import { isUpcoming } from '@/core/model/match';
import { isAwayOn, withDayPicked } from '@/core/slots/away';
import { describeAway } from '@/core/slots/wording';
import type { CalendarDate } from '@/core/time/types';
import { useNow } from '@/domains/app/useNow';
import { showSuccess } from '@/domains/feedback/toasts';
import { useCall } from '@/domains/feedback/useCall';
import { useMatches } from '@/domains/matches/useMatches';

import { useSlots } from './useSlots';
import { useLocalClock } from './useLocalClock';
import { useAway } from './useAvailability';

export function useAwayForm(onSaved: () => void) {
  const now = useNow();
  const saved = useAway();
  const slots = useSlots().data ?? [];
  const matches = useMatches().data ?? [];
  const [away, setAway] = useState(saved);
  const isCleared = ({ date }: { date: CalendarDate }) => isAwayOn(date, away);

  const save = useCall('setAway', {
    onDone(_, input) {
      showSuccess(input.away ? `Away ${describeAway(input.away)}` : 'Welcome back');
      onSaved();
    },
  });

  return {
    today: useLocalClock(now).date,
    away,
    pick: (date: CalendarDate) => setAway(withDayPicked(away, date)),
    hasChanges: !isEqual(away, saved),
    clearedSlots: slots.filter((slot) => slot.state === 'open' && isCleared(slot)).length,
    cancelledMatches: matches.filter((match) => isUpcoming(match, now) && isCleared(match)).length,
    isSaving: save.isPending,
    save: () => save.run({ away }),
    comeBack: () => save.run({ away: null }),
  };
}
