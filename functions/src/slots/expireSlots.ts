import { chunk, uniq } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';

import type { Slot } from '@/core/model/slot';
import { endSlot } from '@/core/slots/transitions';
import { DAY } from '@/core/time/durations';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn, usersIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';
import { writeInBatches } from '@/functions/src/platform/writeInBatches';

const SLOTS_A_SWEEP = 5000;
const SLOTS_A_COMMIT = 100;
const RETENTION_MS = 30 * DAY;

/** Reads the slots again, as an edit or a match may have come since they were found. */
function expire({ db, now }: Backend, refs: DocumentReference<Slot>[]): Promise<void> {
  return db.runTransaction(async (tx) => {
    const slots = await readAll(tx, refs);
    const ended = slots.filter(({ state, endsAt }) => state === 'open' && endsAt <= now());
    const ownerRefs = uniq(ended.map(({ userId }) => userId)).map((id) => usersIn(db).doc(id));
    const owners = await readAll(tx, ownerRefs);

    for (const slot of ended) tx.set(slotsIn(db).doc(slot.id), endSlot(slot, 'unmatched'));
    for (const { id } of owners) tx.update(usersIn(db).doc(id), { leftOutAt: now() });
  });
}

export async function expireSlots(backend: Backend): Promise<void> {
  const { docs } = await slotsIn(backend.db)
    .where('state', '==', 'open')
    .where('endsAt', '<=', backend.now())
    .limit(SLOTS_A_SWEEP)
    .get();
  const refs = docs.map(({ ref }) => ref);
  await attemptEach(chunk(refs, SLOTS_A_COMMIT), (some) => expire(backend, some));
}

/** Old slots would add up to a history of where a member has been. */
export async function eraseOldSlots({ db, now }: Backend): Promise<void> {
  const old = slotsIn(db).where('endsAt', '<=', now() - RETENTION_MS);
  const { docs } = await old.limit(SLOTS_A_SWEEP).get();
  await writeInBatches(db, docs, (batch, { ref }) => batch.delete(ref));
}
