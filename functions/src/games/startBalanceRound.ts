import { ROUND_LENGTH, timeLeftIn } from '@/core/games/balance';
import { memberTransaction } from '@/functions/src/platform/calls';
import { dataOf } from '@/functions/src/platform/documents';

import { roundsIn } from './collections';
import { pickQuestion, readHandful } from './pickQuestion';
import { readPlayers } from './readPlayers';
import { announceRound, closeRound } from './rounds';

export const startBalanceRound = memberTransaction(
  'startBalanceRound',
  async (tx, { db, now }, { userId, matchId, roundId }) => {
    const [playerIds, rounds, handful] = await Promise.all([
      readPlayers(db, matchId, userId),
      tx.get(roundsIn(db, matchId)).then(dataOf),
      readHandful(db),
    ]);
    if (rounds.some(({ id }) => id === roundId)) return { roundId };
    const open = rounds.find(({ state }) => state === 'open');
    if (open && timeLeftIn(open, now()) > 0) return { roundId: open.id };

    const askedIds = rounds.map(({ questionId }) => questionId);
    const { id: questionId, optionA, optionB } = await pickQuestion(db, handful, askedIds);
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
      closesAt: now() + ROUND_LENGTH,
    });
    return { roundId };
  },
);
