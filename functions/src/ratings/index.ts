import type { Feature } from '@/functions/src/platform/feature';

import { rateMatch } from './rateMatch';

export const ratings = { calls: { rateMatch } } satisfies Feature;
