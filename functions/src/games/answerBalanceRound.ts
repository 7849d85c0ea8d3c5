import { timeLeftIn } from '@/core/games/balance';
import { Refusal } from '@/core/refusal';
import { memberCall } from '@/functions/src/platform/calls';
import { required } from '@/functions/src/platform/documents';

import { answersIn, roundsIn } from './collections';
import { readPlayers } from './readPlayers';
import { closeRound, readOwnRound } from './rounds';

export const answerBalanceRound = memberCall(
  'answerBalanceRound',
  ({ db, now }, { id: userId }, { matchId, roundId, choice }) =>
    db.runTransaction(async (tx) => {
      const round = await readOwnRound(tx, db, { matchId, roundId, userId });
      const playerIds = await readPlayers(db, matchId, userId);
      const answerRef = answersIn(db, round).doc(userId);

      if (round.answeredIds.includes(userId)) {
        const isRetry = required(await tx.get(answerRef)).choice === choice;
        if (isRetry) return;
        throw new Refusal('already-exists', 'You have already picked a side.');
      }
      if (timeLeftIn(round, now()) === 0) {
        throw new Refusal('failed-precondition', 'Time ran out before your answer arrived.');
      }

      const answeredIds = [...round.answeredIds, userId];
      if (playerIds.every((id) => answeredIds.includes(id))) {
        await closeRound(tx, db, { ...round, answeredIds }, { userId, choice });
      } else {
        tx.update(roundsIn(db, matchId).doc(roundId), { answeredIds });
      }
      tx.create(answerRef, { userId, choice });
    }),
);
