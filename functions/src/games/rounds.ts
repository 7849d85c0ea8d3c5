import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { whyClosed } from '@/core/chat/closed';
import { describeQuestion } from '@/core/games/balance';
import type { BalanceAnswer, BalanceRound } from '@/core/model/games';
import { SYSTEM_SENDER } from '@/core/model/message';
import { Refusal } from '@/core/refusal';
import { addMessage } from '@/functions/src/chat/messages';
import { matchesIn } from '@/functions/src/platform/collections';
import { dataOf, readAll, required } from '@/functions/src/platform/documents';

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
  const { id: roundId, matchId, startedBy, optionA, optionB } = round;
  const isOpen = round.state === 'open';
  tx.set(roundsIn(db, matchId).doc(roundId), round);
  addMessage(tx, db, {
    matchId,
    senderId: isOpen ? startedBy : SYSTEM_SENDER,
    type: 'balance',
    body: `${isOpen ? 'Balance game' : 'Game result'}: ${describeQuestion(round)}`,
    payload: { roundId, startedBy, optionA, optionB, answers: isOpen ? null : round.answers },
  });
}

/** Reveals the stored answers, with one that this transaction is about to store. A closed chat is not told. */
export async function closeRound(
  tx: Transaction,
  db: Firestore,
  round: BalanceRound,
  lastAnswer?: BalanceAnswer,
): Promise<void> {
  const [answers, match] = await Promise.all([
    tx.get(answersIn(db, round)).then(dataOf),
    matchesIn(db).doc(round.matchId).get().then(required),
  ]);
  if (lastAnswer) answers.push(lastAnswer);
  const closed: BalanceRound = { ...round, state: 'closed', answers };
  if (whyClosed(match)) tx.set(roundsIn(db, match.id).doc(round.id), closed);
  else announceRound(tx, db, closed);
}
