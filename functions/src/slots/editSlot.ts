import type { Scope } from '@/core/calls/slots';
import { DELETED, type Slot } from '@/core/model/slot';
import { Refusal } from '@/core/refusal';
import { clashingDates } from '@/core/slots/overlap';
import { placement } from '@/core/slots/placement';
import { memberCall } from '@/functions/src/platform/calls';
import { slotsIn } from '@/functions/src/platform/collections';

import { readCurrentSlots, readOwner, repeatsIn } from './ownSlots';
import { saveAndMatch } from './saveSlots';

/** Somebody else's slot gets the same answer as one that doesn't exist. */
function findUnmatched(ownSlots: Slot[], slotId: string): Slot {
  const slot = ownSlots.find(({ id }) => id === slotId);
  if (!slot) throw new Refusal('not-found', 'This slot is no longer available.');
  if (slot.state === 'matched') {
    throw new Refusal(
      'failed-precondition',
      'This slot has just been matched, so it stays as it was.',
    );
  }
  return slot;
}

function slotsInScope(ownSlots: Slot[], chosen: Slot, scope: Scope): Slot[] {
  const isOpenSibling = ({ seriesId, state }: Slot) =>
    seriesId === chosen.seriesId && state === 'open';
  return ownSlots.filter((slot) => slot === chosen || (scope === 'series' && isOpenSibling(slot)));
}

export const editSlot = memberCall('editSlot', (backend, member, input) => {
  const { db } = backend;
  const { slotId, settings, scope, skippedDates } = input;

  return saveAndMatch(backend, async (tx) => {
    const [owner, stored] = await Promise.all([
      readOwner(tx, db, member.id),
      readCurrentSlots(tx, backend, member.id),
    ]);
    const chosen = findUnmatched(stored, slotId);
    if (chosen.state !== 'open') {
      throw new Refusal('failed-precondition', 'This slot is no longer open.');
    }

    const now = backend.now();
    const edited = slotsInScope(stored, chosen, scope)
      .map((slot) => ({ ...slot, ...settings }))
      .map((slot) => ({ ...slot, ...placement(slot, owner), dueAt: now }))
      .filter(({ date, endsAt }) => now < endsAt && !skippedDates.includes(date));
    if (edited.length === 0) {
      throw new Refusal('failed-precondition', 'That time has passed. Choose a later one.');
    }
    const clashes = clashingDates(edited, stored);
    if (clashes.length > 0) return { clashes };

    if (scope === 'series') {
      const repeat = await tx.get(repeatsIn(db).doc(chosen.seriesId));
      if (repeat.exists) tx.update(repeat.ref, { settings });
    }
    for (const slot of edited) tx.set(slotsIn(db).doc(slot.id), slot);
    return { saved: edited };
  });
});

export const deleteSlot = memberCall('deleteSlot', (backend, member, { slotId, scope }) => {
  const { db } = backend;

  return db.runTransaction(async (tx) => {
    const stored = await readCurrentSlots(tx, backend, member.id);
    const chosen = findUnmatched(stored, slotId);

    for (const { id } of slotsInScope(stored, chosen, scope)) {
      tx.update(slotsIn(db).doc(id), DELETED);
    }
    if (scope === 'series') tx.delete(repeatsIn(db).doc(chosen.seriesId));
  });
});
