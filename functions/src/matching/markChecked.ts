import { differenceBy, isEqual } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { nextCheckAt } from '@/core/matching/nextCheck';
import { findPassedOver } from '@/core/matching/passedOver';
import type { Candidate } from '@/core/matching/pool';
import { isWaitingForNew } from '@/core/matching/rules';
import type { Slot } from '@/core/model/slot';
import type { Instant } from '@/core/time/types';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import { slotsIn } from '@/functions/src/platform/collections';
import { unlessChanged } from '@/functions/src/platform/unlessChanged';

import type { StoredPool } from './readPool';

/** A slot that has a new revision since the check stays due. */
async function updateIfAsChecked(db: Firestore, checked: Slot, fields: Partial<Slot>) {
  if (isEqual({ ...checked, ...fields }, checked)) return;
  const snapshot = await slotsIn(db).doc(checked.id).get();
  const live = snapshot.data();
  if (live?.state !== 'open' || live.revision !== checked.revision) return;
  await unlessChanged(snapshot.ref.update(fields, { lastUpdateTime: snapshot.updateTime }));
}

/** Takes slots that found no group off the sweep's list, and notes who is being passed over. */
export async function markChecked(
  db: Firestore,
  unmatched: Slot[],
  { pool, booked }: { pool: StoredPool; booked: Candidate[][] },
  now: Instant,
): Promise<void> {
  const justMet = booked.map((group) => ({ memberIds: group.map(({ member }) => member.id) }));
  const passedOver = findPassedOver({ ...pool, meetings: [...pool.meetings, ...justMet] }, now);
  const matches = [...pool.meetings, ...pool.cancellations];
  const neighbours = differenceBy(pool.slots, unmatched, ({ id }) => id).filter(
    (slot) => passedOver.has(slot.id) && !isWaitingForNew(slot, now),
  );

  await attemptEach(unmatched, (slot) =>
    updateIfAsChecked(db, slot, {
      dueAt: nextCheckAt(slot, matches, now),
      hasWaitingPartner: passedOver.has(slot.id),
    }),
  );
  await attemptEach(neighbours, (slot) => updateIfAsChecked(db, slot, { hasWaitingPartner: true }));
}
