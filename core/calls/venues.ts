import { z } from 'zod';

import { idSchema } from '@/core/model/id';
import type { NearbyVenue } from '@/core/model/venue';
import { textSchema } from '@/core/text/characters';
import { clockTimeSchema } from '@/core/time/types';
import { MAX_RECENT_PLACES } from '@/core/venues/rank';

import { takes } from './contract';

const MAX_QUERY_LENGTH = 200;

const querySchema = textSchema(
  MAX_QUERY_LENGTH,
  `Search with at most ${MAX_QUERY_LENGTH} characters.`,
);

export const venueCalls = {
  /** Venues around the match's midpoint, best first. An empty query suggests some for its kind. */
  searchVenues: takes(
    z.object({
      matchId: idSchema,
      query: querySchema,
      /** When the venues should be open, if not at the time that was proposed last. */
      time: clockTimeSchema.optional(),
      /** Venues that the member has been to, which come first. */
      recentIds: z.array(idSchema).max(MAX_RECENT_PLACES).default([]),
    }),
  ).returns<NearbyVenue[]>(),
};
