import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { LISTED_AFTER_END, type Repeat, type Slot } from '@/core/model/slot';
import { hasSpot, type Spot, type User } from '@/core/model/user';
import { Refusal } from '@/core/refusal';
import type { Backend } from '@/functions/src/platform/backend';
import { requireActive } from '@/functions/src/platform/calls';
import { collection, slotsIn, usersIn } from '@/functions/src/platform/collections';
import { dataOf } from '@/functions/src/platform/documents';

export const repeatsIn = collection<Repeat>('repeats');

export function requireSpot(member: User): User & Spot {
  if (!hasSpot(member)) throw new Refusal('failed-precondition', 'Set your spot first.');
  return member;
}

/** The slots that a member can see, and those that they have deleted. */
export async function readCurrentSlots(
  tx: Transaction,
  { db, now }: Backend,
  userId: string,
): Promise<Slot[]> {
  const own = slotsIn(db).where('userId', '==', userId);
  return dataOf(await tx.get(own.where('endsAt', '>', now() - LISTED_AFTER_END)));
}

/** Reads the caller again, as a ban, a move or a removal may have come since the call began. */
export async function readOwnerAndSlots(tx: Transaction, backend: Backend, userId: string) {
  const [user, stored] = await Promise.all([
    tx.get(usersIn(backend.db).doc(userId)),
    readCurrentSlots(tx, backend, userId),
  ]);
  return { owner: requireSpot(requireActive(user.data())), stored };
}

export async function readOpenSlots(tx: Transaction, db: Firestore, userId: string) {
  return dataOf(
    await tx.get(slotsIn(db).where('userId', '==', userId).where('state', '==', 'open')),
  );
}

export async function readRepeats(tx: Transaction, db: Firestore, userId: string) {
  return dataOf(await tx.get(repeatsIn(db).where('userId', '==', userId)));
}
