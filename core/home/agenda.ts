import { groupBy, partition, sortBy } from 'es-toolkit';

import { stateAt, type Match } from '@/core/model/match';
import type { Slot } from '@/core/model/slot';
import type { CalendarDate, Instant } from '@/core/time/types';

export type AgendaDay = { date: CalendarDate; slots: Slot[] };

function byDay(slots: Slot[]): AgendaDay[] {
  const days = groupBy(slots, ({ date }) => date);
  return Object.entries(days).map(([date, slots]) => ({ date, slots }));
}

/** The slots that are still ahead and those that came to nothing. A meal that took place is neither. */
export function agendaOf(slots: Slot[], now: Instant) {
  const [live, ended] = partition(slots, ({ state }) => state === 'open' || state === 'matched');
  return { upcoming: byDay(live.filter(({ endsAt }) => now < endsAt)), ended: byDay(ended) };
}

/** The meals that are being planned or eaten, the soonest first. */
export function activeMatches(matches: Match[], now: Instant): Match[] {
  const active = matches.filter((match) => ['proposed', 'confirmed'].includes(stateAt(match, now)));
  return sortBy(active, ['meetsAt']);
}
