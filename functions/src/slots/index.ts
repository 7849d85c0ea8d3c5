import type { Feature } from '@/functions/src/platform/feature';

export const slots = { calls: {} } satisfies Feature;
