import type { Feature } from '@/functions/src/platform/feature';

export const chat = { triggers: {} } satisfies Feature;
