import { chunk, isEqual } from 'es-toolkit';

import { nextLookAt, type Meeting } from '@/core/matching/nextLook';
import type { Slot } from '@/core/model/slot';
import type { Instant } from '@/core/time/types';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';

const SLOTS_A_TRANSACTION = 50;

/**
 * Takes slots that found no group off the sweep's list. One that has changed since it was read
 * stays due, as whoever changed it has asked for another look.
 */
export function markLookedAt(
  { db }: Backend,
  slots: Slot[],
  { meetings, lookedAt }: { meetings: Meeting[]; lookedAt: Instant },
): Promise<void> {
  const refOf = ({ id }: Slot) => slotsIn(db).doc(id);

  return attemptEach(chunk(slots, SLOTS_A_TRANSACTION), (seen) =>
    db.runTransaction(async (tx) => {
      for (const live of await readAll(tx, seen.map(refOf))) {
        if (!seen.some((slot) => isEqual(slot, live))) continue;
        tx.update(refOf(live), { dueAt: nextLookAt(live, meetings, lookedAt) });
      }
    }),
  );
}
