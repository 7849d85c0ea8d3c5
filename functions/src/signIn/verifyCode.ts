import { publicCall, requireActive } from '@/functions/src/platform/calls';

import { redeemCode } from './codes';
import { findOrCreateUser } from './findOrCreateUser';
import { requireWorkAddress } from './workAddress';

export const verifyCode = publicCall('verifyCode', async (backend, { email, code }) => {
  const address = requireWorkAddress(email);
  await redeemCode(backend, address, code);
  const member = requireActive(await findOrCreateUser(backend, address));
  return { token: await backend.auth.createCustomToken(member.authId) };
});
