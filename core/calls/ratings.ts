import { idSchema } from '@/core/model/id';
import { ratingSchema } from '@/core/ratings/ratingSchema';

import { takes } from './contract';

export const ratingCalls = {
  rateMatch: takes(ratingSchema.extend({ matchId: idSchema, clientId: idSchema })).returns(),
};
