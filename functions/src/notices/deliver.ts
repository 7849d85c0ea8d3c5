import { warn } from 'firebase-functions/logger';

import type { Backend } from '@/functions/src/platform/backend';
import { isMailFailure, type Mail } from '@/functions/src/platform/mailer';
import { sendMail } from '@/functions/src/platform/sendMail';

/** Says whether the mail went out. It fails only where another try could help. */
export async function deliver(backend: Backend, mail: Mail): Promise<boolean> {
  try {
    await sendMail(backend, mail);
    return true;
  } catch (error) {
    if (!isMailFailure(error, 'noMailbox', 'refused', 'unconfirmed')) throw error;
    warn(error);
    return isMailFailure(error, 'unconfirmed');
  }
}
