import { union } from 'es-toolkit';

import { isActive } from '@/core/model/slot';
import { Refusal } from '@/core/refusal';
import { isRefillable, withdrawSlot } from '@/core/slots/transitions';
import { readCurrentSlots } from '@/functions/src/matches/currentSlots';
import { memberCall } from '@/functions/src/platform/calls';

import { findSlot, JUST_MATCHED, repeatsIn, writeSlots } from './ownSlots';

export const deleteSlot = memberCall('deleteSlot', (backend, member, { slotId, scope }) =>
  backend.db.runTransaction(async (tx) => {
    const slots = await readCurrentSlots(backend, [member.id], tx);
    const chosen = findSlot(slots, slotId);
    if (chosen.state === 'matched') throw new Refusal('failed-precondition', JUST_MATCHED);

    const series = slots
      .filter(({ seriesId }) => seriesId === chosen.seriesId)
      .filter((slot) => isActive(slot) || isRefillable(slot));
    const inScope = scope === 'series' ? union([chosen], series) : [chosen];
    const deleted = inScope.map((slot) => withdrawSlot(slot, 'deleted'));
    writeSlots(tx, backend, deleted, slots);
    if (scope === 'series') tx.delete(repeatsIn(backend.db).doc(chosen.seriesId));
  }),
);
