import type { Feature } from '@/functions/src/platform/feature';

export const venues = { calls: {} } satisfies Feature;
