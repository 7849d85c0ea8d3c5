import { randomInt } from 'node:crypto';

import { isEqual } from 'es-toolkit';

import { drawLadder, SEED_COUNT } from '@/core/games/ladder';
import { Refusal } from '@/core/refusal';
import { addMessage } from '@/functions/src/chat/messages';
import { memberCall } from '@/functions/src/platform/calls';
import { claimId } from '@/functions/src/platform/claimId';

import { ladderResultsIn } from './collections';
import { readPlayers } from './readPlayers';

const MAX_RUNS_A_CHAT = 20;

export const startLadder = memberCall(
  'startLadder',
  ({ db, now }, { id: userId }, { matchId, resultId: pickedId, roles }) =>
    db.runTransaction(async (tx) => {
      const results = ladderResultsIn(db, matchId);
      const [playerIds, earlier, { id: resultId, isRetry }] = await Promise.all([
        readPlayers(db, matchId, userId),
        tx.get(results.select()),
        claimId(tx, results, { pickedId, userId, authorField: 'startedBy' }),
      ]);
      if (isRetry) {
        const first = (await tx.get(results.doc(resultId))).data();
        return isEqual(first?.roles, roles) ? { resultId } : { resultId, keptEarlierRoles: true };
      }
      if (roles.length < playerIds.length) {
        throw new Refusal(
          'invalid-argument',
          `Add a role for each of the ${playerIds.length} of you.`,
        );
      }
      if (earlier.size >= MAX_RUNS_A_CHAT) {
        throw new Refusal(
          'resource-exhausted',
          `This chat has run all ${MAX_RUNS_A_CHAT} of its ladders.`,
        );
      }

      const seed = randomInt(SEED_COUNT);
      const ladder = { ...drawLadder(seed, playerIds, roles), number: earlier.size + 1 };
      tx.create(results.doc(resultId), {
        ...ladder,
        id: resultId,
        matchId,
        startedBy: userId,
        seed,
        createdAt: now(),
      });
      addMessage(tx, db, {
        matchId,
        senderId: userId,
        type: 'ladder',
        body: 'Ran the ladder game',
        payload: { ...ladder, resultId },
      });
      return { resultId };
    }),
);
