import { minBy } from 'es-toolkit';

import { GROUP_SIZES, type Slot } from '@/core/model/slot';
import { overlapsAny } from '@/core/slots/overlap';
import type { Instant } from '@/core/time/types';

import { chanceOfFit, snapped, snappedView } from './grid';
import type { OpenReason, SlotExplanation } from './hints';
import { findGroup } from './planner/exhaustiveSearch';
import { buildGraph } from './planner/graph';
import type { Candidate, Pool } from './pool';
import { acceptsSize, isResting, overlapEnough, pairFits } from './rules';
import { variantsOf } from './variants';

type Question = {
  slot: Slot;
  /** The owner's slots, which a longer window must not overlap. */
  ownSlots: Slot[];
  pool: Pool & { isComplete: boolean };
  now: Instant;
};

const because = (reason: OpenReason): SlotExplanation => ({ reason, change: null });

function canFill(slot: Slot, partners: Candidate[], now: Instant): boolean {
  return GROUP_SIZES.filter((size) => acceptsSize(slot, size, now)).some((size) => {
    const willing = partners.filter((partner) => acceptsSize(partner.slot, size, now));
    return findGroup(buildGraph(willing, size, now), size - 1);
  });
}

function seemsToFill(slot: Slot, pool: Pool, now: Instant): boolean {
  const { own, others } = snappedView(slot, pool);
  const partners = others.filter((other) => pairFits(own, other, now));
  return canFill(slot, partners, now);
}

/** Of some drafts for other dates, the date of the nearest that is likely to be matched. */
export function suggestDate({ slot, pool, now }: Question, drafts: Slot[]) {
  const likely = drafts.filter((draft) => seemsToFill(draft, pool, now));
  return minBy(likely, ({ startsAt }) => Math.abs(startsAt - slot.startsAt))?.date;
}

export function explain({ slot, ownSlots, pool, now }: Question): SlotExplanation {
  if (isResting(slot)) return because('resting');

  const { own, others } = snappedView(slot, pool);
  const partnersOf = (tried: Slot) =>
    others.filter((other) => pairFits({ ...own, slot: snapped(tried) }, other, now));

  const present = partnersOf(slot);
  const seemsToFit = canFill(slot, present, now);
  if (seemsToFit && slot.dueAt !== null && slot.dueAt <= now) return because('searching');

  // The matcher has found no group, so one that the grid shows is really just out of reach.
  const outOfReach = new Set(seemsToFit ? present : []);
  function wouldMatch(tried: Slot): boolean {
    const isReached = (other: Candidate) =>
      !outOfReach.has(other) || Math.min(tried.radiusM, other.slot.radiusM) > slot.radiusM;
    return (
      !overlapsAny(tried, ownSlots) && canFill(tried, partnersOf(tried).filter(isReached), now)
    );
  }

  const variants = variantsOf(slot);
  const fitsAtCutOff = !seemsToFit && now < slot.cutOffAt && seemsToFill(slot, pool, slot.cutOffAt);
  const offered = fitsAtCutOff ? variants.filter(({ reason }) => reason === 'waiting') : variants;
  const smallest = offered.find((variant) => wouldMatch(variant.slot));
  if (smallest) return { reason: smallest.reason, change: smallest.change };
  if (fitsAtCutOff) return because('cutOff');

  if (!overlapEnough(slot, slot, now)) return because('tooLate');
  if (present.length > 0) return because(seemsToFit ? 'noFit' : 'tooFew');
  if (others.some((other) => chanceOfFit(own, other, now))) return because('noFit');
  if (variants.some((variant) => partnersOf(variant.slot).length > 0)) return because('noFit');
  return because(pool.isComplete ? 'nobody' : 'unknown');
}
