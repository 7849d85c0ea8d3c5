import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { linkToApp } from '@/core/links';
import { hasLapsed, type User } from '@/core/model/user';
import { CONFIRM_EVERY_DAYS, CONFIRM_NOTICE_MS, EMAIL_LAPSED } from '@/core/signIn/confirmation';
import { formatDate } from '@/core/time/format';
import type { Instant } from '@/core/time/types';
import { dateAt } from '@/core/time/zones';
import { deliver } from '@/functions/src/notices/deliver';
import type { Backend } from '@/functions/src/platform/backend';
import { usersIn } from '@/functions/src/platform/collections';
import { onWrite } from '@/functions/src/platform/feature';
import { composeMail } from '@/functions/src/platform/layout';
import type { Mail } from '@/functions/src/platform/mailer';
import { forEachDocument } from '@/functions/src/platform/paging';
import { unlessChanged } from '@/functions/src/platform/unlessChanged';
import { readRepeats, repeatsIn } from '@/functions/src/slots/ownSlots';

function reminderMail({ links, now }: Backend, { email, confirmEmailBy, timeZone }: User): Mail {
  const date = formatDate(dateAt(confirmEmailBy ?? now(), timeZone ?? 'UTC'));
  return composeMail(email, `Confirm your work email before ${date}`, {
    heading: 'Do you still work here?',
    paragraphs: [
      `Noonish checks your work email every ${CONFIRM_EVERY_DAYS} days, so that people meet only current colleagues.`,
      `Open Noonish and tap “Confirm email” before ${date}. After that you get no new matches until you do. Nothing is deleted.`,
    ],
    button: { label: 'Open Noonish', url: linkToApp(links.webUrl) },
  });
}

/** Marks the member before it mails, so that of two sweeps only one does. */
async function remind(backend: Backend, doc: QueryDocumentSnapshot<User>): Promise<void> {
  const marking = doc.ref.update({ emailState: 'reminded' }, { lastUpdateTime: doc.updateTime });
  const marked = await unlessChanged(marking);
  if (!marked) return;

  try {
    await deliver(backend, reminderMail(backend, doc.data()));
  } catch (error) {
    const unchanged = { lastUpdateTime: marked.writeTime };
    await unlessChanged(doc.ref.update({ emailState: 'confirmed' }, unchanged));
    throw error;
  }
}

export function remindToConfirmEmail(backend: Backend, deadline: Instant): Promise<void> {
  const query = usersIn(backend.db)
    .where('status', '==', 'active')
    .where('emailState', '==', 'confirmed')
    .where('confirmEmailBy', '>', backend.now())
    .where('confirmEmailBy', '<=', backend.now() + CONFIRM_NOTICE_MS);
  return forEachDocument(backend, { query, deadline }, (doc) => remind(backend, doc));
}

export function lapseOverdueMembers(backend: Backend, deadline: Instant): Promise<void> {
  const query = usersIn(backend.db).where('confirmEmailBy', '<=', backend.now());
  return forEachDocument(backend, { query, deadline }, ({ ref, updateTime }) =>
    unlessChanged(ref.update(EMAIL_LAPSED, { lastUpdateTime: updateTime })),
  );
}

/** A lapsed member's repeats post nothing, so the next sweep fills their dates in. */
export const renewAfterLapse = onWrite<User>(
  'users/{userId}',
  async ({ db, now }, { before, after }) => {
    if (!before || !after || !hasLapsed(before) || hasLapsed(after)) return;
    await db.runTransaction(async (tx) => {
      for (const { id, renewsAt } of await readRepeats(tx, db, after.id)) {
        if (renewsAt !== null) tx.update(repeatsIn(db).doc(id), { renewsAt: now() });
      }
    });
  },
);
