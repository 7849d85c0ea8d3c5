import type { Arrival, Match } from '@/core/model/match';
import { MINUTE } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

export const ARRIVAL_LABELS: Record<Arrival, string> = {
  here: 'I’m here',
  late: '10 minutes late',
};

const AROUND_THE_MEAL_MS = 30 * MINUTE;

/** From half an hour before the agreed time until half an hour after it. */
export function isTimeToArrive({ state, meetTime, meetsAt }: Match, now: Instant): boolean {
  return (
    state !== 'cancelled' && meetTime !== null && Math.abs(now - meetsAt) <= AROUND_THE_MEAL_MS
  );
}

/** What a member has not said yet. Somebody who is here can't be late any more. */
export function arrivalsLeft(match: Match, userId: string): Arrival[] {
  const said = match.arrivals[userId];
  if (!said) return ['here', 'late'];
  return said === 'late' ? ['here'] : [];
}

export function describeArrival(name: string, arrival: Arrival): string {
  return arrival === 'here' ? `${name} has arrived` : `${name} will be ${ARRIVAL_LABELS.late}`;
}
