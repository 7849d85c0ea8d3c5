import { isEqual, union } from 'es-toolkit';

import type { Scope } from '@/core/calls/slots';
import { DELETED, type Slot } from '@/core/model/slot';
import { Refusal } from '@/core/refusal';
import { settingsOf } from '@/core/slots/draft';
import { openInSeries } from '@/core/slots/listing';
import { clashingDates } from '@/core/slots/overlap';
import { placement } from '@/core/slots/placement';
import { memberCall, memberTransaction } from '@/functions/src/platform/calls';
import { slotsIn } from '@/functions/src/platform/collections';

import { readCurrentSlots, readOwnerAndSlots, repeatsIn } from './ownSlots';
import { saveAndMatch } from './saveSlots';

const JUST_MATCHED = 'This slot has just been matched, so it stays as it was.';

/** Somebody else's slot gets the same answer as one that doesn't exist. */
function findSlot(ownSlots: Slot[], slotId: string): Slot {
  const slot = ownSlots.find(({ id }) => id === slotId);
  if (!slot) throw new Refusal('not-found', 'This slot is no longer available.');
  return slot;
}

function slotsInScope(ownSlots: Slot[], chosen: Slot, scope: Scope): Slot[] {
  return scope === 'series' ? union([chosen], openInSeries(ownSlots, chosen)) : [chosen];
}

export const editSlot = memberCall('editSlot', (backend, member, input) => {
  const { db } = backend;
  const { slotId, settings, scope, skippedDates } = input;

  return saveAndMatch(backend, async (tx) => {
    const { owner, stored } = await readOwnerAndSlots(tx, backend, member.id);
    const chosen = findSlot(stored, slotId);
    if (chosen.state === 'matched') {
      // A retry finds the match that its own first try brought about.
      if (isEqual(settingsOf(chosen), settings)) return { saved: [chosen] };
      throw new Refusal('failed-precondition', JUST_MATCHED);
    }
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

export const deleteSlot = memberTransaction(
  'deleteSlot',
  async (tx, backend, { userId, slotId, scope }) => {
    const { db } = backend;
    const stored = await readCurrentSlots(tx, backend, userId);
    const chosen = findSlot(stored, slotId);
    if (chosen.state === 'matched') throw new Refusal('failed-precondition', JUST_MATCHED);

    for (const { id } of slotsInScope(stored, chosen, scope)) {
      tx.update(slotsIn(db).doc(id), DELETED);
    }
    if (scope === 'series') tx.delete(repeatsIn(db).doc(chosen.seriesId));
  },
);
