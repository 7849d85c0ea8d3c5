import type { Transaction } from 'firebase-admin/firestore';

import type { Slot } from '@/core/model/slot';
import { canHaveSlots, type NamedSite } from '@/core/model/user';
import type { Owner } from '@/core/slots/placement';
import { relocateSlot } from '@/core/slots/transitions';
import type { Instant } from '@/core/time/types';
import type { Backend } from '@/functions/src/platform/backend';

import { readSchedule, writeRepeats, writeSlots, type OwnSchedule } from './ownSlots';

function relocateOpenSlots(slots: Slot[], owner: Owner, now: Instant): Slot[] {
  const placed = slots.filter(({ state }) => state !== 'open');
  for (const slot of slots.filter(({ state }) => state === 'open')) {
    placed.push(relocateSlot(slot, owner, placed, now));
  }
  return placed;
}

/** Has the next sweep check a member's open slots again, where they are now. */
export function markOpenSlotsDue(backend: Backend, userId: string): Promise<void> {
  return backend.db.runTransaction(async (tx) => {
    const { user, slots } = await readSchedule(tx, backend, userId);
    if (!canHaveSlots(user)) return;
    writeSlots(tx, backend, relocateOpenSlots(slots, user, backend.now()), slots);
  });
}

/** Takes open slots and repeats along with their place. A matched slot moves only if it reopens. */
export function movePlace(
  tx: Transaction,
  backend: Backend,
  { owner, slots, repeats }: OwnSchedule,
  place: NamedSite,
): void {
  const updated = slots.map((slot) => (slot.placeId === place.id ? { ...slot, place } : slot));
  writeSlots(tx, backend, relocateOpenSlots(updated, owner, backend.now()), slots);

  const moved = repeats
    .filter(({ settings }) => settings.placeId === place.id)
    .map((repeat) => ({ ...repeat, place }));
  writeRepeats(tx, backend, moved);
}
