import type { Feature } from '@/functions/src/platform/feature';

export const diagnostics = { calls: {} } satisfies Feature;
