import { sample } from 'es-toolkit';

import { ROUND_LENGTH, timeLeftIn } from '@/core/games/balance';
import { Refusal } from '@/core/refusal';
import { memberCall } from '@/functions/src/platform/calls';
import { dataOf } from '@/functions/src/platform/documents';

import { questionsIn, roundsIn } from './collections';
import { readPlayers } from './readPlayers';
import { announceRound, closeRound } from './rounds';

export const startBalanceRound = memberCall(
  'startBalanceRound',
  ({ db, now }, member, { matchId, roundId }) =>
    db.runTransaction(async (tx) => {
      const [playerIds, rounds, questions] = await Promise.all([
        readPlayers(db, matchId, member.id),
        tx.get(roundsIn(db, matchId)).then(dataOf),
        questionsIn(db).where('active', '==', true).get().then(dataOf),
      ]);
      if (rounds.some(({ id }) => id === roundId)) return { roundId };
      const open = rounds.find(({ state }) => state === 'open');
      if (open && timeLeftIn(open, now()) > 0) return { roundId: open.id };

      const unasked = questions.filter(
        ({ id }) => !rounds.some((round) => round.questionId === id),
      );
      if (unasked.length === 0) {
        throw new Refusal('resource-exhausted', 'There are no new questions left for this chat.');
      }
      const { id: questionId, optionA, optionB } = sample(unasked);

      if (open) await closeRound(tx, db, open);
      announceRound(tx, db, {
        id: roundId,
        matchId,
        questionId,
        optionA,
        optionB,
        startedBy: member.id,
        state: 'open',
        playerIds,
        answeredIds: [],
        answers: [],
        closesAt: now() + ROUND_LENGTH,
      });
      return { roundId };
    }),
);
