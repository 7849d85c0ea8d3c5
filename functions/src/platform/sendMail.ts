import { EMAIL_LAPSED } from '@/core/signIn/confirmation';

import type { Backend } from './backend';
import { usersIn } from './collections';
import { isMailFailure, type Mail } from './mailer';

/** Sends through the mailer. A member whose mailbox no longer exists has left, and lapses at once. */
export async function sendMail({ db, mailer }: Backend, mail: Mail): Promise<void> {
  try {
    await mailer.send(mail);
  } catch (error) {
    if (isMailFailure(error, 'noMailbox')) {
      const { docs } = await usersIn(db).where('email', '==', mail.to).limit(1).get();
      await docs[0]?.ref.update(EMAIL_LAPSED);
    }
    throw error;
  }
}
