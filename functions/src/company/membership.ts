import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { User } from '@/core/model/user';
import { Refusal } from '@/core/refusal';
import { clearOut } from '@/functions/src/account/clearOut';
import type { Backend } from '@/functions/src/platform/backend';
import { usersIn } from '@/functions/src/platform/collections';
import { onWrite } from '@/functions/src/platform/feature';
import { withdrawMember } from '@/functions/src/slots/cancelMatch';

import { adminCall } from './adminCall';
import { keepDirectory, updateListed } from './directory';

const ERASED = { lat: null, lng: null, timeZone: null, locatedAt: null, photoUrl: null };

/** Another company's member gets the same answer as one who doesn't exist. */
async function readColleague(tx: Transaction, db: Firestore, admin: User, userId: string) {
  const user = (await tx.get(usersIn(db).doc(userId))).data();
  if (user?.companyId !== admin.companyId || user.status === 'deleting') {
    throw new Refusal('not-found', 'That member is no longer in your company.');
  }
  return user;
}

async function enforceStatus(backend: Backend, userId: string): Promise<void> {
  const user = (await usersIn(backend.db).doc(userId).get()).data();
  if (user?.status === 'removed') await clearOut(backend, userId);
  if (user?.status === 'suspended') await withdrawMember(backend, userId);
}

export const removeMember = adminCall('removeMember', async (backend, admin, { userId }) => {
  const { db, now } = backend;

  await db.runTransaction(async (tx) => {
    const user = await readColleague(tx, db, admin, userId);
    if (user.isAdmin) {
      throw new Refusal('failed-precondition', 'To remove an admin, write to support first.');
    }
    const status = user.status === 'suspended' ? 'suspended' : 'removed';
    updateListed(tx, db, user, { ...ERASED, status, removedAt: now() });
  });
  await clearOut(backend, userId);
});

/** It lifts no suspension, which is the operator's to lift. */
export const restoreMember = adminCall('restoreMember', ({ db }, admin, { userId }) =>
  db.runTransaction(async (tx) => {
    const user = await readColleague(tx, db, admin, userId);
    const status = user.status === 'suspended' ? 'suspended' : 'active';
    updateListed(tx, db, user, { status, removedAt: null });
  }),
);

/** It also carries out the operator's suspensions, and finishes a removal that was cut short. */
export const followMembership = onWrite<User>('users/{userId}', async (backend, change) => {
  const { before, after } = change;
  await keepDirectory(backend.db, change);
  if (before && after && before.status !== after.status) await enforceStatus(backend, after.id);
});
