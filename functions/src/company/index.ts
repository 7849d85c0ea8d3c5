import type { Feature } from '@/functions/src/platform/feature';

export const company = { calls: {} } satisfies Feature;
