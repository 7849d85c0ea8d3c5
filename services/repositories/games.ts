import { doc } from 'firebase/firestore';

import type { BalanceAnswer, BalanceRound, LadderResult } from '@/core/model/games';
import type { Firebase } from '@/services/firebase/connection';
import { documentFeed } from '@/services/firebase/feeds';

export function ladderResultFeed({ db }: Firebase, matchId: string, resultId: string) {
  return documentFeed<LadderResult>(doc(db, 'matches', matchId, 'ladderResults', resultId));
}

export function roundFeed({ db }: Firebase, matchId: string, roundId: string) {
  return documentFeed<BalanceRound>(doc(db, 'matches', matchId, 'balanceRounds', roundId));
}

export function answerFeed({ db }: Firebase, { matchId, id }: BalanceRound, userId: string) {
  return documentFeed<BalanceAnswer>(
    doc(db, 'matches', matchId, 'balanceRounds', id, 'answers', userId),
  );
}
