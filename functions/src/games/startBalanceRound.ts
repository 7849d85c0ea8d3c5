import { ROUND_LENGTH_MS, timeLeftIn } from '@/core/games/balance';
import { memberCall } from '@/functions/src/platform/calls';
import { claimId } from '@/functions/src/platform/claimId';
import { dataOf } from '@/functions/src/platform/documents';

import { roundsIn } from './collections';
import { pickQuestion, sampleQuestions } from './pickQuestion';
import { readPlayers } from './readPlayers';
import { announceRound, closeRound } from './rounds';

export const startBalanceRound = memberCall(
  'startBalanceRound',
  ({ db, now }, { id: userId }, { matchId, roundId: pickedId }) =>
    db.runTransaction(async (tx) => {
      const [playerIds, rounds, sampled, { id: roundId, isRetry }] = await Promise.all([
        readPlayers(db, matchId, userId),
        tx.get(roundsIn(db, matchId)).then(dataOf),
        sampleQuestions(db),
        claimId(tx, roundsIn(db, matchId), { pickedId, userId, authorField: 'startedBy' }),
      ]);
      if (isRetry) return { roundId };
      const open = rounds.find(({ state }) => state === 'open');
      if (open && timeLeftIn(open, now()) > 0) return { roundId: open.id };

      const askedIds = rounds.map(({ questionId }) => questionId);
      const { id: questionId, optionA, optionB } = await pickQuestion(db, sampled, askedIds);
      if (open) await closeRound(tx, db, open);
      announceRound(tx, db, {
        id: roundId,
        matchId,
        questionId,
        optionA,
        optionB,
        startedBy: userId,
        state: 'open',
        playerIds,
        answeredIds: [],
        answers: [],
        closesAt: now() + ROUND_LENGTH_MS,
      });
      return { roundId };
    }),
);
