import { z } from 'zod';

import { takes } from './contract';

export const accountCalls = {
  deleteAccount: takes(z.object({ erasesMessages: z.boolean() })).returns(),
};
