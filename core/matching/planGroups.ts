import { groupBy, sortBy } from 'es-toolkit';

import type { Instant } from '@/core/time/types';

import { guestsFrom } from './guests';
import { candidatesIn, mealOf, recordMeeting, type Candidate, type Pool } from './pool';
import { seatGuests } from './seatGuests';

/** The groups to book, by date. Whoever shares a table has met by the time of the next meal. */
export function planGroups(pool: Pool, now: Instant): Candidate[][] {
  const byMeal = Object.entries(groupBy(candidatesIn(pool), ({ slot }) => mealOf(slot)));

  return sortBy(byMeal, [([meal]) => meal]).flatMap(([, candidates]) => {
    const tables = seatGuests(guestsFrom(candidates, now));
    for (const table of tables) recordMeeting(table.map(({ member }) => member));
    return tables;
  });
}
