import KDBush from 'kdbush';

import { boxesAround } from '@/core/geo/bounds';
import type { Instant } from '@/core/time/types';

import { slotsMayFit, widenToCells } from './grid';
import type { PoolSlot } from './pool';

/** Indexes items by position. The result finds those within a slot's radius, and a few beyond. */
export function nearbyFinder<Item extends { slot: PoolSlot }>(items: Item[]) {
  const index = new KDBush(items.length);
  for (const { slot } of items) index.add(slot.lng, slot.lat);
  index.finish();

  return (slot: PoolSlot): Item[] => {
    const found: Item[] = [];
    for (const { west, south, east, north } of boxesAround(slot, slot.radiusM)) {
      for (const position of index.range(west, south, east, north)) {
        found.push(items[position] as Item);
      }
    }
    return found;
  };
}

/** A test for slots that may fit at least one of these, as far as slots and the grid can tell. */
export function mayFitAny(slots: PoolSlot[], now: Instant): (slot: PoolSlot) => boolean {
  const findNearby = nearbyFinder(slots.map((slot) => ({ slot })));
  return (slot) =>
    findNearby(widenToCells(slot)).some((other) => slotsMayFit(slot, other.slot, now));
}
