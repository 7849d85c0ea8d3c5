import type { Firestore } from 'firebase-admin/firestore';

import type {
  BalanceAnswer,
  BalanceQuestion,
  BalanceRound,
  LadderResult,
} from '@/core/model/games';
import { collection } from '@/functions/src/platform/collections';

export const questionsIn = collection<BalanceQuestion>('balanceQuestions');

export function ladderResultsIn(db: Firestore, matchId: string) {
  return collection<LadderResult>(`matches/${matchId}/ladderResults`)(db);
}

export function roundsIn(db: Firestore, matchId: string) {
  return collection<BalanceRound>(`matches/${matchId}/balanceRounds`)(db);
}

/** By user id. */
export function answersIn(db: Firestore, { matchId, id }: BalanceRound) {
  return collection<BalanceAnswer>(`matches/${matchId}/balanceRounds/${id}/answers`)(db);
}
