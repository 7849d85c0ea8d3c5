import { ARRIVAL_LABELS, arrivalsLeft, isTimeToArrive } from '@/core/matches/arrival';
import type { Arrival, Match } from '@/core/model/match';
import { Refusal } from '@/core/refusal';
import type { Instant } from '@/core/time/types';

import { postMessage, updateMatch, type Effect } from './effects';

export function arrive(match: Match, userId: string, arrival: Arrival, now: Instant): Effect[] {
  if (!arrivalsLeft(match, userId).includes(arrival)) return [];
  if (!isTimeToArrive(match, now)) {
    throw new Refusal('failed-precondition', 'This works only within half an hour of your meal.');
  }
  return [
    updateMatch(match.id, { arrivals: { ...match.arrivals, [userId]: arrival } }),
    postMessage({
      matchId: match.id,
      senderId: userId,
      type: 'text',
      body: arrival === 'late' ? `I’ll be ${ARRIVAL_LABELS.late}` : ARRIVAL_LABELS.here,
      payload: { event: arrival },
    }),
  ];
}
