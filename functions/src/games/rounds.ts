import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { describeQuestion } from '@/core/games/balance';
import type { BalanceAnswer, BalanceRound } from '@/core/model/games';
import { Refusal } from '@/core/refusal';
import { addMessage } from '@/functions/src/chat/messages';
import { dataOf, readAll } from '@/functions/src/platform/documents';

import { answersIn, roundsIn } from './collections';

/** Somebody else's round gets the same answer as one that doesn't exist. */
export async function readOwnRound(
  reader: Firestore | Transaction,
  db: Firestore,
  { matchId, roundId, userId }: { matchId: string; roundId: string; userId: string },
): Promise<BalanceRound> {
  const [round] = await readAll(reader, [roundsIn(db, matchId).doc(roundId)]);
  if (!round?.playerIds.includes(userId)) {
    throw new Refusal('not-found', 'This round is no longer available.');
  }
  return round;
}

/** Stores a round that has just opened or closed, and tells its chat. */
export function announceRound(tx: Transaction, db: Firestore, round: BalanceRound): void {
  const { id: roundId, matchId, optionA, optionB } = round;
  const isOpen = round.state === 'open';
  tx.set(roundsIn(db, matchId).doc(roundId), round);
  addMessage(tx, db, {
    matchId,
    // The result has the same sender, so that whoever has blocked the starter sees nothing of the round.
    senderId: round.startedBy,
    type: 'balance',
    body: `${isOpen ? 'Balance game' : 'The split is in'}: ${describeQuestion(round)}`,
    payload: { roundId, optionA, optionB, answers: isOpen ? null : round.answers },
  });
}

/** Reveals the stored answers, with one that this transaction is about to store. */
export async function closeRound(
  tx: Transaction,
  db: Firestore,
  round: BalanceRound,
  lastAnswer?: BalanceAnswer,
): Promise<void> {
  const answers = dataOf(await tx.get(answersIn(db, round)));
  if (lastAnswer) answers.push(lastAnswer);
  announceRound(tx, db, { ...round, state: 'closed', answers });
}
