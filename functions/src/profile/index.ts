import type { Feature } from '@/functions/src/platform/feature';

export const profile = { calls: {} } satisfies Feature;
