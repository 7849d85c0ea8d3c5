import type { Firestore } from 'firebase-admin/firestore';

import type { Match } from '@/core/model/match';
import type { MissedMeal } from '@/core/model/rating';
import { collection } from '@/functions/src/platform/collections';
import { filterLists, readQueries } from '@/functions/src/platform/queries';

// Apart from the match, which every member reads.
export const missedMealsIn = collection<MissedMeal>('missedMeals');

/** Leaves out the finished matches of which a member has said "We didn’t meet". */
export async function withoutMissed(db: Firestore, matches: Match[]): Promise<Match[]> {
  const doneIds = matches.filter(({ state }) => state === 'done').map(({ id }) => id);
  const missed = await readQueries(
    filterLists(doneIds).map((ids) => missedMealsIn(db).where('matchId', 'in', ids)),
  );
  const missedIds = new Set(missed.map(({ matchId }) => matchId));
  return matches.filter(({ id }) => !missedIds.has(id));
}
