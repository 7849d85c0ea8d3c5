import type { Feature } from '@/functions/src/platform/feature';

import { searchVenues } from './searchVenues';

export const venues = { calls: { searchVenues } } satisfies Feature;
