import { CODE_LIFETIME_MS } from '@/core/signIn/code';
import { MINUTE } from '@/core/time/durations';
import { publicCall } from '@/functions/src/platform/calls';
import type { Mail } from '@/functions/src/platform/mailer';

import { issueCode, withdrawCode } from './codes';
import { requireWorkAddress } from './workAddress';

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Noonish code`,
    text: [
      `Your code to sign in to Noonish is ${code}.`,
      `It works once, for ${CODE_LIFETIME_MS / MINUTE} minutes. If you didn't ask for it, ignore this email.`,
    ].join('\n\n'),
  };
}

/** It never looks the member up, so its reply can't tell who has an account. */
export const requestCode = publicCall('requestCode', async (backend, { email }) => {
  const address = requireWorkAddress(email);
  const code = await issueCode(backend, address);
  try {
    await backend.mailer.send(codeMail(address, code));
  } catch (error) {
    await withdrawCode(backend, address, code);
    throw error;
  }
});
