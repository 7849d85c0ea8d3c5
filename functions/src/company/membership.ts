import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { User } from '@/core/model/user';
import { Refusal } from '@/core/refusal';
import type { Backend } from '@/functions/src/platform/backend';
import { usersIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';
import { onWrite } from '@/functions/src/platform/feature';
import { withdrawMember } from '@/functions/src/slots/withdrawMember';

import { adminCall } from './adminCall';
import { endSessions } from './authUser';
import { keepDirectory, updateListed } from './directory';
import { withdrawAndErase } from './withdrawAndErase';

const ERASED = {
  lat: null,
  lng: null,
  timeZone: null,
  locatedAt: null,
  savedPlaces: [],
  photoUrl: null,
};

/** Another company's member gets the same answer as one who doesn't exist. */
async function readColleague(
  reader: Firestore | Transaction,
  db: Firestore,
  admin: User,
  userId: string,
) {
  const [user] = await readAll(reader, [usersIn(db).doc(userId)]);
  if (user?.companyId !== admin.companyId || user.status === 'deleting') {
    throw new Refusal('not-found', 'That member is no longer in your company.');
  }
  return user;
}

async function enforceStatus(backend: Backend, userId: string): Promise<void> {
  const user = (await usersIn(backend.db).doc(userId).get()).data();
  if (user?.status !== 'removed' && user?.status !== 'suspended') return;
  await endSessions(backend, userId);
  if (user.removedAt === null) await withdrawMember(backend, userId);
  else await withdrawAndErase(backend, userId);
}

/** It locks the member out. `followMembership` then ends their matches and erases the rest. */
export const removeMember = adminCall('removeMember', ({ db, now }, admin, { userId }) =>
  db.runTransaction(async (tx) => {
    const user = await readColleague(tx, db, admin, userId);
    if (user.isAdmin) {
      throw new Refusal('failed-precondition', 'To remove an admin, write to support first.');
    }
    const status = user.status === 'suspended' ? 'suspended' : 'removed';
    updateListed(tx, db, user, { ...ERASED, status, removedAt: now() });
  }),
);

/** It lifts no suspension, which is the operator's to lift. */
export const restoreMember = adminCall('restoreMember', async (backend, admin, { userId }) => {
  const { db } = backend;
  const { removedAt } = await readColleague(db, db, admin, userId);
  if (removedAt === null) return;
  // The removal's trigger may not have run yet, and does nothing once the member is restored.
  await enforceStatus(backend, userId);

  await db.runTransaction(async (tx) => {
    const user = await readColleague(tx, db, admin, userId);
    const status = user.status === 'suspended' ? 'suspended' : 'active';
    updateListed(tx, db, user, { status, removedAt: null });
  });
});

/** Keeps the admin's list, and carries out removals and the operator's suspensions. */
export const followMembership = onWrite<User>('users/{userId}', async (backend, change) => {
  const { before, after } = change;
  await keepDirectory(backend.db, change);
  if (!before || !after) return;
  if (before.status !== after.status || before.removedAt !== after.removedAt) {
    await enforceStatus(backend, after.id);
  }
});
