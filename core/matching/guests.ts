import { memoize, sortBy } from 'es-toolkit';

import type { Instant } from '@/core/time/types';

import { nearbyFinder } from './nearby';
import type { Candidate } from './pool';
import { pairFits } from './rules';

/** A candidate while the seating of their meal is planned. */
export type Guest = Candidate & {
  /** Their place in the queue for a seat, from 0. */
  place: number;
  /** Everybody whom they fit. */
  partners: Guest[];
  table: Table | null;
};

/** A full group whose guests all fit each other. */
export type Table = Guest[];

export const isStanding = (guest: Guest) => guest.table === null;

/** Whoever last went unmatched is first in the queue, then whoever has waited longest. */
function inQueueOrder(candidates: Candidate[]): Candidate[] {
  return sortBy(candidates, [
    ({ member }) => member.leftOutAt === null,
    ({ slot }) => slot.createdAt,
    ({ slot }) => slot.id,
  ]);
}

function isNarrower(a: Guest, b: Guest): boolean {
  return a.slot.radiusM === b.slot.radiusM ? a.place < b.place : a.slot.radiusM < b.slot.radiusM;
}

/** The candidates as standing guests, each linked to their partners. */
export function guestsFrom(candidates: Candidate[], now: Instant): Guest[] {
  // Copied from south to north, so that neighbours also lie close together in memory.
  const guests = inQueueOrder(candidates)
    .map(({ slot, member }, place) => ({ slot, member, place, lat: slot.lat }))
    .sort((a, b) => a.lat - b.lat)
    .map(({ slot, member, place }): Guest => ({
      slot: { ...slot },
      member,
      place,
      partners: [],
      table: null,
    }));

  // A pair is found from the side of its smaller radius, so a wide search skips the many narrow slots.
  const finderFromKm = memoize((km: number) =>
    nearbyFinder(guests.filter(({ slot }) => slot.radiusM >= km * 1000)),
  );

  for (const guest of guests) {
    const findNearby = finderFromKm(Math.floor(guest.slot.radiusM / 1000));
    for (const other of findNearby(guest.slot)) {
      if (isNarrower(guest, other) && pairFits(guest, other, now)) {
        guest.partners.push(other);
        other.partners.push(guest);
      }
    }
  }
  return guests;
}
