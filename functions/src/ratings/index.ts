import type { Feature } from '@/functions/src/platform/feature';

import { rateMatch } from './rateMatch';
import { reportMissedMeal } from './reportMissedMeal';

export const ratings = { calls: { rateMatch, reportMissedMeal } } satisfies Feature;
