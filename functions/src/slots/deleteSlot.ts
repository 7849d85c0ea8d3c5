import { union } from 'es-toolkit';

import { isActive } from '@/core/model/slot';
import { Refusal } from '@/core/refusal';
import { withdrawSlot } from '@/core/slots/transitions';
import { memberCall } from '@/functions/src/platform/calls';
import { slotsIn } from '@/functions/src/platform/collections';

import { findSlot, JUST_MATCHED, readCurrentSlots, repeatsIn } from './ownSlots';

export const deleteSlot = memberCall('deleteSlot', (backend, member, { slotId, scope }) => {
  const { db } = backend;

  return db.runTransaction(async (tx) => {
    const stored = await readCurrentSlots(tx, backend, member.id);
    const chosen = findSlot(stored, slotId);
    if (chosen.state === 'matched') throw new Refusal('failed-precondition', JUST_MATCHED);

    const series = stored.filter((slot) => slot.seriesId === chosen.seriesId && isActive(slot));
    for (const slot of scope === 'series' ? union([chosen], series) : [chosen]) {
      tx.set(slotsIn(db).doc(slot.id), withdrawSlot(slot, 'deleted'));
    }
    if (scope === 'series') tx.delete(repeatsIn(db).doc(chosen.seriesId));
  });
});
