import type { Feature } from '@/functions/src/platform/feature';

import { listTeams } from './listTeams';

export const profile = { calls: { listTeams } } satisfies Feature;
