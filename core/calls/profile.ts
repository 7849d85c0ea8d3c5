import { z } from 'zod';

import { takes } from './contract';

export const profileCalls = {
  listTeams: takes(z.object({})).returns<{ teams: string[] }>(),
};
