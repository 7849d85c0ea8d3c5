import type { Feature } from '@/functions/src/platform/feature';

export const games = { calls: {} } satisfies Feature;
