import { z } from 'zod';

import type { Merge } from '@/core/profile/teams';

import { takes } from './contract';

export const profileCalls = {
  listTeams: takes(z.object({})).returns<{ teams: string[]; merges: Merge[] }>(),
};
