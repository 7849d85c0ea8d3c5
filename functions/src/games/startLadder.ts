import { randomInt, randomUUID } from 'node:crypto';

import { drawLadder, SEED_COUNT } from '@/core/games/ladder';
import { Refusal } from '@/core/refusal';
import { postMessage } from '@/functions/src/chat/messages';
import { memberTransaction } from '@/functions/src/platform/calls';

import { ladderResultsIn } from './collections';
import { readPlayers } from './readPlayers';

const MAX_RUNS_A_CHAT = 20;

export const startLadder = memberTransaction(
  'startLadder',
  async (tx, { db, now }, { userId, matchId, resultId, roles }) => {
    const results = ladderResultsIn(db, matchId);
    const [playerIds, earlier] = await Promise.all([
      readPlayers(db, matchId, userId),
      tx.get(results.select()),
    ]);
    if (earlier.docs.some(({ id }) => id === resultId)) return;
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
      seed,
      createdAt: now(),
    });
    postMessage(tx, db, {
      id: randomUUID(),
      matchId,
      senderId: userId,
      type: 'ladder',
      body: 'Ran the ladder game',
      payload: { ...ladder, resultId },
    });
  },
);
