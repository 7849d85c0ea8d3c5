import { uniqBy } from 'es-toolkit';
import { FieldPath, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { pairsIn } from '@/core/matching/rules';
import { isUpcoming, type Match } from '@/core/model/match';
import type { User } from '@/core/model/user';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn } from '@/functions/src/platform/collections';
import { dataOf } from '@/functions/src/platform/documents';
import { readQueries } from '@/functions/src/platform/queries';

import { withoutMissed } from './missedMeals';

type CardHolder = Pick<User, 'id' | 'companyId'>;

export async function readUpcomingMatches(tx: Transaction, { db, now }: Backend, userId: string) {
  const ahead = matchesIn(db)
    .where('memberIds', 'array-contains', userId)
    .where('meetsAt', '>', now())
    .orderBy('meetsAt', 'desc');
  return dataOf(await tx.get(ahead)).filter((match) => isUpcoming(match, now()));
}

/** A query can look for only one value in `memberIds`, so the two are found by their cards. */
function matchesOfPair(db: Firestore, [a, b]: [CardHolder, CardHolder]) {
  return matchesIn(db)
    .where(new FieldPath('cards', a.id, 'companyId'), '==', a.companyId)
    .where(new FieldPath('cards', b.id, 'companyId'), '==', b.companyId);
}

/** Reads past a pair's first finished match only if that one did not take place. */
async function readPastMeeting(db: Firestore, pair: [CardHolder, CardHolder], tx?: Transaction) {
  const finished = matchesOfPair(db, pair).where('state', '==', 'done');
  const first = await readQueries([finished.limit(1)], tx);
  const met = await withoutMissed(db, first);
  return met.length === first.length ? met : withoutMissed(db, await readQueries([finished], tx));
}

/** For each pair within a group, their unfinished matches and a past meeting, however old. */
export async function readSharedMatches(
  db: Firestore,
  groups: CardHolder[][],
  tx?: Transaction,
): Promise<Match[]> {
  const pairs = uniqBy(groups.flatMap(pairsIn), ([a, b]) => [a.id, b.id].sort().join());
  const unfinished = pairs.map((pair) =>
    matchesOfPair(db, pair).where('state', 'in', ['proposed', 'confirmed']),
  );
  const matches = await Promise.all([
    readQueries(unfinished, tx),
    ...pairs.map((pair) => readPastMeeting(db, pair, tx)),
  ]);
  return uniqBy(matches.flat(), ({ id }) => id);
}
