import type { Feature } from '@/functions/src/platform/feature';

export const account = { calls: {} } satisfies Feature;
