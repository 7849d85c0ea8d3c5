import { DELETED } from '@/core/model/slot';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn } from '@/functions/src/platform/collections';

import { leaveMatches, readUpcomingMatches } from './leaveMatches';
import { readOpenSlots, readRepeats, repeatsIn } from './ownSlots';

/** Ends all the upcoming matches, open slots and repeats of a member. It counts against nobody. */
export function withdrawMember(backend: Backend, userId: string): Promise<void> {
  const { db } = backend;

  return db.runTransaction(async (tx) => {
    const [matches, slots, repeats] = await Promise.all([
      readUpcomingMatches(tx, backend, userId),
      readOpenSlots(tx, db, userId),
      readRepeats(tx, db, userId),
    ]);
    await leaveMatches(tx, backend, { matches, leaverId: userId });
    for (const { id } of slots) tx.update(slotsIn(db).doc(id), DELETED);
    for (const { id } of repeats) tx.delete(repeatsIn(db).doc(id));
  });
}
