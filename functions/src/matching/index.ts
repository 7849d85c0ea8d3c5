import type { Feature } from '@/functions/src/platform/feature';

export const matching = { calls: {} } satisfies Feature;
