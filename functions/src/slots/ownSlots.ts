import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { LISTED_AFTER_END_MS, type Repeat, type Slot } from '@/core/model/slot';
import { Refusal } from '@/core/refusal';
import type { Backend } from '@/functions/src/platform/backend';
import { requireActive, requireSetUp } from '@/functions/src/platform/calls';
import { collection, slotsIn, usersIn } from '@/functions/src/platform/collections';
import { dataOf } from '@/functions/src/platform/documents';

export const repeatsIn = collection<Repeat>('repeats');

export const JUST_MATCHED = 'This slot has just been matched, so it stays as it was.';

/** Somebody else's slot gets the same answer as one that doesn't exist. */
export function findSlot(ownSlots: Slot[], slotId: string): Slot {
  const slot = ownSlots.find(({ id }) => id === slotId);
  if (!slot) throw new Refusal('not-found', 'This slot is no longer available.');
  return slot;
}

/** A member's slots in any state, apart from those that ended more than a day ago. */
export async function readCurrentSlots(
  tx: Transaction,
  { db, now }: Backend,
  userId: string,
): Promise<Slot[]> {
  const own = slotsIn(db).where('userId', '==', userId);
  return dataOf(await tx.get(own.where('endsAt', '>', now() - LISTED_AFTER_END_MS)));
}

/** Reads the caller again, as a ban, a move or a removal may have come since the call began. */
export async function readOwnerAndSlots(tx: Transaction, backend: Backend, userId: string) {
  const [user, stored] = await Promise.all([
    tx.get(usersIn(backend.db).doc(userId)),
    readCurrentSlots(tx, backend, userId),
  ]);
  return { owner: requireSetUp(requireActive(user.data())), stored };
}

export async function readRepeats(tx: Transaction, db: Firestore, userId: string) {
  return dataOf(await tx.get(repeatsIn(db).where('userId', '==', userId)));
}
