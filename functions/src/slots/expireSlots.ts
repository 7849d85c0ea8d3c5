import { uniq } from 'es-toolkit';

import type { Slot } from '@/core/model/slot';
import { expireSlot } from '@/core/slots/transitions';
import { DAY } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn, usersIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';
import { forEachPage } from '@/functions/src/platform/paging';
import { writeInBatches } from '@/functions/src/platform/writeInBatches';

const RETENTION_MS = 30 * DAY;

/** Reads the slots again, as an edit or a match may have come since they were found. */
function expire({ db, now }: Backend, found: Slot[]): Promise<void> {
  const refs = found.map(({ id }) => slotsIn(db).doc(id));

  return db.runTransaction(async (tx) => {
    const slots = await readAll(tx, refs);
    const ended = slots
      .filter(({ state, endsAt }) => state === 'open' && endsAt <= now())
      .map(expireSlot);
    const unmatched = ended.filter(({ endReason }) => endReason === 'unmatched');
    const ownerRefs = uniq(unmatched.map(({ userId }) => userId)).map((id) => usersIn(db).doc(id));
    const owners = await readAll(tx, ownerRefs);

    for (const slot of ended) tx.set(slotsIn(db).doc(slot.id), slot);
    for (const { id } of owners) tx.update(usersIn(db).doc(id), { leftOutAt: now() });
  });
}

export function expireSlots(backend: Backend, deadline: Instant): Promise<void> {
  const query = slotsIn(backend.db)
    .where('state', '==', 'open')
    .where('endsAt', '<=', backend.now())
    .orderBy('endsAt');
  return forEachPage(backend, { query, deadline }, (found) => expire(backend, found));
}

/** Old slots would add up to a history of where a member has been. */
export function eraseOldSlots(backend: Backend, deadline: Instant): Promise<void> {
  const { db, now } = backend;
  const query = slotsIn(db).where('endsAt', '<=', now() - RETENTION_MS);
  return forEachPage(backend, { query, deadline }, (old) =>
    writeInBatches(db, old, (batch, { id }) => batch.delete(slotsIn(db).doc(id))),
  );
}
