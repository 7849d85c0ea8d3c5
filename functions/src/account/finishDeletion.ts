import type { Firestore } from 'firebase-admin/firestore';

import { recentCancellations } from '@/core/slots/ban';
import { readMarksIn } from '@/functions/src/chat/readMarks';
import { adminRequestsIn } from '@/functions/src/company/adminRequests';
import { deleteAuthUser } from '@/functions/src/company/authUser';
import { directoryIn } from '@/functions/src/company/directory';
import { withdrawAndErase } from '@/functions/src/company/withdrawAndErase';
import { noticesIn } from '@/functions/src/notices/inboxPush';
import { clearCalendar } from '@/functions/src/notices/messageEmails';
import { forgetInTallies } from '@/functions/src/overview/forgetInTallies';
import { officeOffersIn } from '@/functions/src/offices/offers';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { blocksIn, formerMembersIn, usersIn } from '@/functions/src/platform/collections';
import { deleteAll } from '@/functions/src/platform/deleteAll';
import { keyedHash } from '@/functions/src/platform/keyedHash';
import { forgetRater } from '@/functions/src/ratings/forgetRater';
import { endingsIn } from '@/functions/src/safety/blocks';
import { reportsIn } from '@/functions/src/safety/reports';

import { deletionsIn } from './deletions';
import { FORMER_MEMBER_RETENTION_MS } from './formerMembers';
import { leaveChats } from './leaveChats';

async function eraseOwnRecords(db: Firestore, userId: string) {
  // Before the blocks, whose end would otherwise count as lifting them.
  await deleteAll(endingsIn(db).where('blockerId', '==', userId));
  await deleteAll(blocksIn(db).where('blockerId', '==', userId));
  await officeOffersIn(db).doc(userId).delete();
  await deleteAll(readMarksIn(db).where('userId', '==', userId));
  await deleteAll(noticesIn(db).where('userId', '==', userId));
}

async function forgetReporter(db: Firestore, userId: string) {
  const reports = await reportsIn(db).where('reporterId', '==', userId).get();
  await attemptEach(reports.docs, ({ ref }) => ref.update({ reporterId: null }));
}

/** Each step is safe to repeat, and the last one closes the deletion, so any run can finish it. */
export async function finishDeletion(backend: Backend, userId: string): Promise<void> {
  const { db, now } = backend;
  const deletion = (await deletionsIn(db).doc(userId).get()).data();
  if (!deletion) return;

  await withdrawAndErase(backend, userId);
  await Promise.all([
    leaveChats(backend, userId, deletion.erasesMessages),
    clearCalendar(backend, userId),
    forgetRater(db, userId),
    forgetReporter(db, userId),
    forgetInTallies(db, userId),
    eraseOwnRecords(db, userId),
  ]);
  await deleteAuthUser(backend, userId);

  await db.runTransaction(async (tx) => {
    const user = (await tx.get(usersIn(db).doc(userId))).data();
    if (!user) return;
    tx.create(formerMembersIn(db).doc(userId), {
      id: userId,
      addressKey: keyedHash(backend, user.email),
      standing: {
        status: deletion.statusBefore,
        removedAt: user.removedAt,
        cancellations: recentCancellations(user, now()),
        bannedUntil: user.bannedUntil,
      },
      successorId: null,
      reviewAt: now() + FORMER_MEMBER_RETENTION_MS,
    });
    tx.delete(usersIn(db).doc(userId));
    tx.delete(directoryIn(db).doc(userId));
    tx.delete(adminRequestsIn(db).doc(userId));
    tx.delete(deletionsIn(db).doc(userId));
  });
}
