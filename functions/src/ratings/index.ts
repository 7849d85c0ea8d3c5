import type { Feature } from '@/functions/src/platform/feature';

export const ratings = { calls: {} } satisfies Feature;
