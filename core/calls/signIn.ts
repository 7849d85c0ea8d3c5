import { z } from 'zod';

import { addressSchema } from '@/core/signIn/address';
import { codeSchema } from '@/core/signIn/code';

import { takes } from './contract';

export const signInCalls = {
  requestCode: takes(z.object({ email: addressSchema })).returns<{ codeLength: number }>(),
  verifyCode: takes(z.object({ email: addressSchema, code: codeSchema })).returns<{
    token: string;
  }>(),
};
