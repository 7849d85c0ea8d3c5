import { z } from 'zod';

import type { Merge } from '@/core/profile/teams';
import { addressSchema } from '@/core/signIn/address';

import { takes } from './contract';

export const profileCalls = {
  listTeams: takes(z.object({})).returns<{ teams: string[]; merges: Merge[] }>(),
  /** Its reply is the same whether or not the address has an account. */
  avoidAddress: takes(z.object({ email: addressSchema, isAvoided: z.boolean() })).returns(),
};
