import type { Feature } from '@/functions/src/platform/feature';

export const notices = { triggers: {} } satisfies Feature;
