import { z } from 'zod';

import { idSchema } from '@/core/model/id';
import type { NearbyVenue } from '@/core/model/venue';

import { takes } from './contract';

const MAX_QUERY_LENGTH = 200;

const querySchema = z
  .string()
  .max(MAX_QUERY_LENGTH, `Search with at most ${MAX_QUERY_LENGTH} characters.`);

export const venueCalls = {
  /** Venues around the match's midpoint, best first. An empty query suggests some for its kind. */
  searchVenues: takes(z.object({ matchId: idSchema, query: querySchema })).returns<NearbyVenue[]>(),
};
