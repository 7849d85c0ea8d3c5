import type { Feature } from '@/functions/src/platform/feature';

export const matches = { calls: {} } satisfies Feature;
