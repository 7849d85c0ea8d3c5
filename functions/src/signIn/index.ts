import type { Feature } from '@/functions/src/platform/feature';

import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export const signIn = { calls: { requestCode, verifyCode } } satisfies Feature;
