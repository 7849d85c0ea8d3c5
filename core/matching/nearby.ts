import KDBush from 'kdbush';

import { EARTH_RADIUS_M, toDegrees, toRadians } from '@/core/geo/position';
import type { Instant } from '@/core/time/types';

import type { PoolSlot } from './pool';
import { slotsFit } from './rules';

/** The boxes, as west, south, east and north, that hold a slot's circle: two at the date line. */
function boxesAround({ lat, lng, radiusM }: PoolSlot): [number, number, number, number][] {
  const height = toDegrees((radiusM + 1) / EARTH_RADIUS_M);
  const [south, north] = [lat - height, lat + height];
  // A degree of longitude is shortest at the edge nearest to the pole.
  const width = height / Math.cos(toRadians(Math.min(90, Math.abs(lat) + height)));
  if (width >= 180) return [[-180, south, 180, north]];

  const centres = Math.abs(lng) + width < 180 ? [lng] : [lng, lng - Math.sign(lng) * 360];
  return centres.map((centre) => [centre - width, south, centre + width, north]);
}

/** Indexes items by position. The result finds those within a slot's radius, and a few beyond. */
export function nearbyFinder<Item extends { slot: PoolSlot }>(items: Item[]) {
  const index = new KDBush(items.length);
  for (const { slot } of items) index.add(slot.lng, slot.lat);
  index.finish();

  return (slot: PoolSlot): Item[] => {
    const found: Item[] = [];
    for (const box of boxesAround(slot)) {
      for (const position of index.range(...box)) found.push(items[position] as Item);
    }
    return found;
  };
}

/** A test for slots that fit at least one of these, as far as slots alone can tell. */
export function fittingAny(slots: PoolSlot[], now: Instant): (slot: PoolSlot) => boolean {
  const findNearby = nearbyFinder(slots.map((slot) => ({ slot })));
  return (slot) => findNearby(slot).some((other) => slotsFit(slot, other.slot, now));
}
