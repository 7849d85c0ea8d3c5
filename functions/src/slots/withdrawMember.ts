import { endSlot } from '@/core/slots/transitions';
import { readUpcomingMatches } from '@/functions/src/matches/history';
import { leaveMatches } from '@/functions/src/matches/leaveMatches';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn } from '@/functions/src/platform/collections';

import { readSchedule, repeatsIn } from './ownSlots';

/** Ends all the upcoming matches, open slots and repeats of a member. It counts against nobody. */
export function withdrawMember(backend: Backend, userId: string): Promise<void> {
  const { db } = backend;

  return db.runTransaction(async (tx) => {
    const [matches, { slots, repeats }] = await Promise.all([
      readUpcomingMatches(tx, backend, userId),
      readSchedule(tx, backend, userId),
    ]);
    await leaveMatches(tx, backend, { leaverId: userId, reason: 'lostAccess', matches });
    for (const slot of slots.filter(({ state }) => state === 'open')) {
      tx.set(slotsIn(db).doc(slot.id), endSlot(slot, 'lostAccess'));
    }
    for (const { id } of repeats) tx.delete(repeatsIn(db).doc(id));
  });
}
