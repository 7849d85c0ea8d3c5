import { uniqBy } from 'es-toolkit';
import { FieldPath, type Firestore, type Query, type Transaction } from 'firebase-admin/firestore';

import type { Meeting } from '@/core/matching/nextLook';
import type { Candidate } from '@/core/matching/pool';
import { MET_LASTS, pairsIn } from '@/core/matching/rules';
import type { Match } from '@/core/model/match';
import type { Instant } from '@/core/time/types';
import { matchesIn } from '@/functions/src/platform/collections';
import { filterLists, readQueries } from '@/functions/src/platform/queries';

/** The users' recent and upcoming matches, without the cancelled ones. */
export async function readMeetings(
  db: Firestore,
  userIds: string[],
  now: Instant,
  tx?: Transaction,
): Promise<Meeting[]> {
  const recent = matchesIn(db)
    .where('meetsAt', '>', now - MET_LASTS)
    .orderBy('meetsAt', 'desc')
    .select('id', 'state', 'memberIds', 'meetsAt') as Query<Meeting & Pick<Match, 'id' | 'state'>>;
  const queries = filterLists(userIds).map((ids) =>
    recent.where('memberIds', 'array-contains-any', ids),
  );
  const matches = uniqBy(await readQueries(queries, tx), ({ id }) => id);
  return matches.filter(({ state }) => state !== 'cancelled');
}

/** Whether no two of them have shared a match, however long ago. */
export async function areStrangers(db: Firestore, group: Candidate[]): Promise<boolean> {
  // A query can look for only one value in `memberIds`, so the two are found by their cards.
  const queries = pairsIn(group.map(({ member }) => member)).map(([a, b]) =>
    matchesIn(db)
      .where(new FieldPath('cards', a.id, 'companyId'), '==', a.companyId)
      .where(new FieldPath('cards', b.id, 'companyId'), '==', b.companyId)
      .where('state', 'in', ['proposed', 'confirmed', 'done'])
      .limit(1),
  );
  return (await readQueries(queries)).length === 0;
}
