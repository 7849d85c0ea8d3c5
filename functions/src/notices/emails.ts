import type { DocumentReference } from 'firebase-admin/firestore';

import { DAY, HOUR, MINUTE } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';
import type { Backend } from '@/functions/src/platform/backend';
import { collection } from '@/functions/src/platform/collections';
import { expiringAt, type Expiring } from '@/functions/src/platform/documents';
import { forEachDocument } from '@/functions/src/platform/paging';

import { sendEmail, type Email } from './sendEmail';

/** `dueAt` is null once the email has gone out, or has had its last try. */
type StoredEmail = Email & Expiring & { tries: number; dueAt: Instant | null };

export const emailsIn = collection<StoredEmail>('emails');

const RETRY_DELAYS_MS = [2 * MINUTE, 10 * MINUTE, HOUR, 4 * HOUR];
// Longer than an event is retried, so that the record still stops a second email.
const RETENTION_MS = 7 * DAY;

/** Schedules the next try before this one starts, so that no two runs send the same email. */
function claimAttempt({ db, now }: Backend, ref: DocumentReference<StoredEmail>, email: Email) {
  return db.runTransaction(async (tx) => {
    const { tries, dueAt } = (await tx.get(ref)).data() ?? { tries: 0, dueAt: now() };
    if (dueAt === null || dueAt > now()) return false;
    const wait = RETRY_DELAYS_MS[tries];
    tx.set(ref, {
      ...email,
      tries: tries + 1,
      dueAt: wait === undefined ? null : now() + wait,
      ...expiringAt(now() + RETENTION_MS),
    });
    return true;
  });
}

/** Sends the email of this id, unless it has gone out or is waiting for its next try. */
export async function emailOnce(backend: Backend, id: string, email: Email): Promise<void> {
  const ref = emailsIn(backend.db).doc(id);
  if (!(await claimAttempt(backend, ref, email))) return;
  await sendEmail(backend, email);
  await ref.update({ dueAt: null });
}

export function retryEmails(backend: Backend, deadline: Instant): Promise<void> {
  const query = emailsIn(backend.db).where('dueAt', '<=', backend.now());
  return forEachDocument(backend, { query, deadline }, (doc) =>
    emailOnce(backend, doc.id, doc.data()),
  );
}
