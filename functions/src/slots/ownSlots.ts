import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Repeat, Slot } from '@/core/model/slot';
import { upgradeRepeat } from '@/core/model/upgrade';
import { Refusal } from '@/core/refusal';
import { applyWeeklyLimits } from '@/core/slots/weeklyLimit';
import { readCurrentSlots } from '@/functions/src/matches/currentSlots';
import type { Backend } from '@/functions/src/platform/backend';
import { requireActive, requireSetUp } from '@/functions/src/platform/calls';
import { collection, slotsIn, usersIn } from '@/functions/src/platform/collections';
import { dataOf } from '@/functions/src/platform/documents';

export const repeatsIn = collection<Repeat>('repeats', upgradeRepeat);

export const JUST_MATCHED = 'This slot has just been matched, so it stays as it was.';

/** Somebody else's slot gets the same answer as one that doesn't exist. */
export function findSlot(ownSlots: Slot[], slotId: string): Slot {
  const slot = ownSlots.find(({ id }) => id === slotId);
  if (!slot) throw new Refusal('not-found', 'This slot is no longer available.');
  return slot;
}

export async function readRepeats(tx: Transaction, db: Firestore, userId: string) {
  return dataOf(await tx.get(repeatsIn(db).where('userId', '==', userId)));
}

/** A user with their current slots and their repeats. */
export async function readSchedule(tx: Transaction, backend: Backend, userId: string) {
  const { db } = backend;
  const [user, slots, repeats] = await Promise.all([
    tx.get(usersIn(db).doc(userId)),
    readCurrentSlots(backend, [userId], tx),
    readRepeats(tx, db, userId),
  ]);
  return { user: user.data(), slots, repeats };
}

/** Checks the caller again, as a ban, a move or a removal may have come since the call began. */
export async function readOwnSchedule(tx: Transaction, backend: Backend, userId: string) {
  const { user, slots, repeats } = await readSchedule(tx, backend, userId);
  return { owner: requireSetUp(requireActive(user)), slots, repeats };
}

export type OwnSchedule = Awaited<ReturnType<typeof readOwnSchedule>>;

/** Stores the slots that are not among `stored`, with any that rest or wake, and returns all of these. */
export function writeSlots(
  tx: Transaction,
  { db, now }: Backend,
  changed: Slot[],
  stored: Slot[],
): Slot[] {
  const slots = applyWeeklyLimits(changed, stored, now());
  for (const slot of slots) tx.set(slotsIn(db).doc(slot.id), slot);
  return slots;
}

export function writeRepeats(tx: Transaction, { db }: Backend, repeats: Repeat[]): void {
  for (const repeat of repeats) tx.set(repeatsIn(db).doc(repeat.id), repeat);
}
