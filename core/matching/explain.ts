import type { Slot } from '@/core/model/slot';
import { clashingDates } from '@/core/slots/overlap';
import type { Instant } from '@/core/time/types';

import type { OpenReason, SlotExplanation } from './hints';
import { findGroup } from './planner/exhaustiveSearch';
import { buildGraph } from './planner/graph';
import type { Candidate, Pool } from './pool';
import { overlapEnough, pairFits } from './rules';
import { snapped, snappedView } from './snappedView';
import { variantsOf } from './variants';

type Question = {
  slot: Slot;
  /** The owner's slots of that date, which a longer window must not overlap. */
  ownSlots: Slot[];
  pool: Pool;
  now: Instant;
};

const because = (reason: OpenReason): SlotExplanation => ({ reason, change: null });

export function explain({ slot, ownSlots, pool, now }: Question): SlotExplanation {
  const { own, others } = snappedView(slot, pool);
  const partnersOf = (tried: Slot) =>
    others.filter((other) => pairFits({ ...own, slot: snapped(tried) }, other, now));
  const canFill = (tried: Slot, partners: Candidate[]) =>
    findGroup(buildGraph(partners, now), tried.groupSize - 1) !== undefined;

  const present = partnersOf(slot);
  const seemsToFit = canFill(slot, present);
  if (seemsToFit && slot.dueAt !== null && slot.dueAt <= now) return because('searching');

  // The matcher has found no group, so one that the grid shows is really just out of reach.
  const outOfReach = new Set(seemsToFit ? present : []);
  function wouldMatch(tried: Slot): boolean {
    const isReached = (other: Candidate) =>
      !outOfReach.has(other) || Math.min(tried.radiusM, other.slot.radiusM) > slot.radiusM;
    return canFill(tried, partnersOf(tried).filter(isReached));
  }
  const canBeSaved = (tried: Slot) => clashingDates([tried], ownSlots).length === 0;

  const variants = variantsOf(slot);
  const smallest = variants.find((variant) => canBeSaved(variant.slot) && wouldMatch(variant.slot));
  if (smallest) return { reason: smallest.reason, change: smallest.change };
  if (!overlapEnough(slot, slot, now)) return because('tooLate');
  if (present.length > 0) return because(seemsToFit ? 'noFit' : 'tooFew');
  const isAnybodyClose = variants.some((variant) => partnersOf(variant.slot).length > 0);
  return because(isAnybodyClose ? 'noFit' : 'nobody');
}
