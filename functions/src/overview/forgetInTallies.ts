import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import { slotTalliesIn } from './collections';

/** A deleted member still counts as one person, under an id that leads nowhere. */
export function forgetInTallies(db: Firestore, userId: string): Promise<void> {
  const nobody = randomUUID();
  const forget = (id: string) => (id === userId ? nobody : id);

  return db.runTransaction(async (tx) => {
    const { docs } = await tx.get(slotTalliesIn(db).where('userIds', 'array-contains', userId));
    for (const doc of docs) {
      const { slots, userIds } = doc.data();
      tx.update(doc.ref, {
        slots: slots.map((slot) => ({ ...slot, userId: forget(slot.userId) })),
        userIds: userIds.map(forget),
      });
    }
  });
}
