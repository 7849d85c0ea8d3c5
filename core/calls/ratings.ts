import { z } from 'zod';

import { idSchema } from '@/core/model/id';
import { ratingSchema } from '@/core/ratings/ratingSchema';

import { takes } from './contract';

export const ratingCalls = {
  rateMatch: takes(ratingSchema.extend({ matchId: idSchema, clientId: idSchema })).returns(),
  reportMissedMeal: takes(
    z.object({ matchId: idSchema, absentIds: z.array(idSchema).max(4) }),
  ).returns(),
};
