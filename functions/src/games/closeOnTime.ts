import type { CollectionGroup, Firestore } from 'firebase-admin/firestore';

import { timeLeftIn } from '@/core/games/balance';
import type { BalanceRound } from '@/core/model/games';
import type { Instant } from '@/core/time/types';
import type { Backend } from '@/functions/src/platform/backend';
import { memberCall } from '@/functions/src/platform/calls';
import { required } from '@/functions/src/platform/documents';
import { forEachDocument } from '@/functions/src/platform/paging';

import { roundsIn } from './collections';
import { closeRound, readOwnRound } from './rounds';

/** Every phone that shows the round asks at the same moment, and only the first one closes it. */
function closeOnce(db: Firestore, { matchId, id }: BalanceRound): Promise<void> {
  return db.runTransaction(async (tx) => {
    const round = required(await tx.get(roundsIn(db, matchId).doc(id)));
    if (round.state === 'open') await closeRound(tx, db, round);
  });
}

export const checkBalanceRound = memberCall(
  'checkBalanceRound',
  async ({ db, now }, member, ids) => {
    const round = await readOwnRound(db, db, { ...ids, userId: member.id });
    const timeLeft = timeLeftIn(round, now());
    if (round.state === 'open' && timeLeft === 0) await closeOnce(db, round);
    return { timeLeft };
  },
);

/** Closes the rounds that ran out while nobody was watching. */
export function closeOverdueRounds(backend: Backend, deadline: Instant): Promise<void> {
  const { db, now } = backend;
  const rounds = db.collectionGroup('balanceRounds') as CollectionGroup<BalanceRound>;
  const query = rounds.where('state', '==', 'open').where('closesAt', '<=', now());
  return forEachDocument(backend, { query, deadline }, (round) => closeOnce(db, round.data()));
}
