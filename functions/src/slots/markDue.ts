import { dueAgain } from '@/core/matching/nextLook';
import { hasSpot } from '@/core/model/user';
import { placement } from '@/core/slots/placement';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn, usersIn } from '@/functions/src/platform/collections';

import { readOpenSlots } from './ownSlots';

/** Has the next sweep look at a member's open slots again, at the spot where they are now. */
export function markOpenSlotsDue({ db, now }: Backend, userId: string): Promise<void> {
  return db.runTransaction(async (tx) => {
    const owner = (await tx.get(usersIn(db).doc(userId))).data();
    if (owner?.status !== 'active' || !hasSpot(owner)) return;

    for (const slot of await readOpenSlots(tx, db, userId)) {
      const dueAt = dueAgain(slot, now());
      tx.update(slotsIn(db).doc(slot.id), { ...placement(slot, owner), dueAt });
    }
  });
}
