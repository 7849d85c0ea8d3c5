import { z } from 'zod';

import { rolesSchema } from '@/core/games/roles';
import { SIDES } from '@/core/model/games';
import { idSchema, pickedIdSchema } from '@/core/model/id';

import { takes } from './contract';

const roundSchema = z.object({ matchId: idSchema, roundId: idSchema });

export const gameCalls = {
  startLadder: takes(
    z.object({ matchId: idSchema, resultId: pickedIdSchema, roles: rolesSchema }),
  ).returns<{
    resultId: string;
    /** Set if an earlier try had run this ladder, with other roles. */
    keptEarlierRoles?: true;
  }>(),
  /** Where a round is open already, the reply names that one and none is started. */
  startBalanceRound: takes(roundSchema.extend({ roundId: pickedIdSchema })).returns<{
    roundId: string;
  }>(),
  answerBalanceRound: takes(roundSchema.extend({ choice: z.enum(SIDES) })).returns(),
  /** Says how many milliseconds are left by the server's clock, and at none closes the round. */
  checkBalanceRound: takes(roundSchema).returns<{ timeLeft: number }>(),
};
