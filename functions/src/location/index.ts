import type { Feature } from '@/functions/src/platform/feature';

import { setSpot } from './setSpot';

export const location = { calls: { setSpot } } satisfies Feature;
