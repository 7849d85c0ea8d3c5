import type { Feature } from '@/functions/src/platform/feature';

export const location = { calls: {} } satisfies Feature;
