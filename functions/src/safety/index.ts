import type { Feature } from '@/functions/src/platform/feature';

export const safety = { calls: {} } satisfies Feature;
