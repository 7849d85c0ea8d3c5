import type { Firestore } from 'firebase-admin/firestore';

import type { User } from '@/core/model/user';
import { collection, usersIn } from '@/functions/src/platform/collections';

type Deletion = { userId: string; erasesMessages: boolean; statusBefore: User['status'] };

/** Deletions that have begun and not yet finished, by user id. */
export const deletionsIn = collection<Deletion>('deletions');

/** Locks the member out and records their choice. From here on the deletion is sure to finish. */
export function beginDeletion(db: Firestore, userId: string, erasesMessages: boolean) {
  const userRef = usersIn(db).doc(userId);

  return db.runTransaction(async (tx) => {
    const user = (await tx.get(userRef)).data();
    if (!user || user.status === 'deleting') return;
    tx.update(userRef, { status: 'deleting' });
    tx.create(deletionsIn(db).doc(userId), { userId, erasesMessages, statusBefore: user.status });
  });
}
