import type { CollectionGroup, Firestore } from 'firebase-admin/firestore';

import { timeLeftIn } from '@/core/games/balance';
import type { BalanceRound } from '@/core/model/games';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { memberCall } from '@/functions/src/platform/calls';
import { dataOf, required } from '@/functions/src/platform/documents';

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
export async function closeOverdueRounds({ db, now }: Backend): Promise<void> {
  const rounds = db.collectionGroup('balanceRounds') as CollectionGroup<BalanceRound>;
  const overdue = await rounds.where('state', '==', 'open').where('closesAt', '<=', now()).get();
  await attemptEach(dataOf(overdue), (round) => closeOnce(db, round));
}
