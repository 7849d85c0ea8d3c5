import { CODE_LIFETIME_MS } from '@/core/signIn/code';
import { MINUTE } from '@/core/time/durations';
import { publicCall } from '@/functions/src/platform/calls';
import { composeMail } from '@/functions/src/platform/layout';
import { isMailFailure, type Mail } from '@/functions/src/platform/mailer';

import { issueCode, withdrawCode } from './codes';
import { requireWorkAddress } from './workAddress';

function codeMail(to: string, code: string): Mail {
  const mail = composeMail(to, `${code} is your Noonish code`, {
    heading: 'Your code to sign in',
    paragraphs: [`Type it into Noonish. It works once, for ${CODE_LIFETIME_MS / MINUTE} minutes.`],
    code,
    footer: ['If you didn’t ask for it, ignore this email.'],
  });
  return { ...mail, isUrgent: true };
}

/** It never looks the member up, so its reply can't tell who has an account. */
export const requestCode = publicCall('requestCode', async (backend, { email }) => {
  const address = requireWorkAddress(email);
  const code = await issueCode(backend, address);
  try {
    await backend.mailer.send(codeMail(address, code));
  } catch (error) {
    // The mail server has the whole mail, so the code must work when it arrives.
    if (isMailFailure(error, 'unconfirmed')) return;
    await withdrawCode(backend, address, code);
    throw error;
  }
});
