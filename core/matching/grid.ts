// The rules as hints see them. They go by grid cells alone, so trying one radius after another
// finds a colleague's cell at best.

import { invariant } from 'es-toolkit';

import { CELL_M, distanceRangeM, snapToGrid } from '@/core/geo/privacyGrid';
import type { Instant } from '@/core/time/types';

import type { Chance } from './hints';
import { candidatesIn, type Candidate, type Pool, type PoolSlot } from './pool';
import { pairFits, slotsFit } from './rules';

// Half of the slot's own cell and all of the other's, with a little to spare.
const CELL_MARGIN_M = 1.6 * CELL_M;

export function snapped(slot: PoolSlot): PoolSlot {
  return { ...slot, ...snapToGrid(slot) };
}

/** A slot whose box takes in the whole of every cell that the real one may reach. */
export function widenToCells(slot: PoolSlot): PoolSlot {
  return { ...snapped(slot), radiusM: slot.radiusM + CELL_MARGIN_M };
}

function chanceOfReach(a: PoolSlot, b: PoolSlot): Chance | null {
  const radiusM = Math.min(a.radiusM, b.radiusM);
  const { least, greatest } = distanceRangeM(a, b);
  if (greatest <= radiusM) return 'likely';
  return Math.round(least) < radiusM ? 'maybe' : null;
}

const movedTo = ({ lat, lng }: PoolSlot, slot: PoolSlot) => ({ ...slot, lat, lng });

export function slotsMayFit(a: PoolSlot, b: PoolSlot, now: Instant): boolean {
  if (a.date !== b.date) return false;
  return slotsFit(a, b, now) || (slotsFit(a, movedTo(a, b), now) && chanceOfReach(a, b) !== null);
}

export function chanceOfFit(a: Candidate, b: Candidate, now: Instant): Chance | null {
  const fitsIfNear = pairFits(a, { ...b, slot: movedTo(a.slot, b.slot) }, now);
  return fitsIfNear ? chanceOfReach(a.slot, b.slot) : null;
}

/** A slot and the others of its date, each in the middle of its grid cell. */
export function snappedView(slot: PoolSlot, pool: Pool): { own: Candidate; others: Candidate[] } {
  const sameDate = pool.slots.filter(({ date }) => date === slot.date);
  const [own, ...others] = candidatesIn({ ...pool, slots: [slot, ...sameDate].map(snapped) });
  invariant(own?.slot.id === slot.id, 'The pool lacks the owner of the slot.');
  // Otherwise, adding an address to that list would show whether it has a slot.
  own.member.avoidedAddresses = [];
  return { own, others };
}
