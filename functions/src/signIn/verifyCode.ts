import { emailConfirmedAt } from '@/core/signIn/confirmation';
import { publicCall } from '@/functions/src/platform/calls';
import { usersIn } from '@/functions/src/platform/collections';

import { budgetsOf } from './budgets';
import { checkCode, spendCode } from './codes';
import { findOrCreateUser } from './findOrCreateUser';
import { requireWorkAddress } from './workAddress';

/**
 * A member who is signed in confirms their email with this too. Somebody who is locked out also
 * gets a token, with which they can only read why and delete their account.
 */
export const verifyCode = publicCall('verifyCode', async (backend, { email, code }, network) => {
  const { db, auth, now } = backend;
  const address = await requireWorkAddress(db, email);
  const { wrongGuesses } = await budgetsOf(backend, address, network);
  await checkCode(backend, { address, code }, wrongGuesses);

  const user = await findOrCreateUser(backend, address);
  const [token] = await Promise.all([
    auth.createCustomToken(user.authId),
    usersIn(db).doc(user.id).update(emailConfirmedAt(now())),
  ]);
  // Last, so that the code still works after any failure above.
  await spendCode(backend, { address, code });
  return { token };
});
