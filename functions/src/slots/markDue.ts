import { canHaveSlots } from '@/core/model/user';
import { relocateSlot } from '@/core/slots/transitions';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn, usersIn } from '@/functions/src/platform/collections';

import { readCurrentSlots } from './ownSlots';

/** Has the next sweep check a member's open slots again, at the location where they are now. */
export function markOpenSlotsDue(backend: Backend, userId: string): Promise<void> {
  const { db, now } = backend;

  return db.runTransaction(async (tx) => {
    const owner = (await tx.get(usersIn(db).doc(userId))).data();
    if (!canHaveSlots(owner)) return;

    const slots = await readCurrentSlots(tx, backend, userId);
    const placed = slots.filter(({ state }) => state === 'matched');
    for (const slot of slots.filter(({ state }) => state === 'open')) {
      const moved = relocateSlot(slot, owner, placed, now());
      tx.set(slotsIn(db).doc(slot.id), moved);
      placed.push(moved);
    }
  });
}
