import { combinations } from 'es-toolkit';

import { distanceM } from '@/core/geo/position';
import { MIN_OVERLAP_MINUTES } from '@/core/model/slot';
import { DAY, MINUTE, QUARTER_HOUR } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

import type { Candidate, Member, PoolSlot } from './pool';

/** For how long after a meal its members count as having met. */
export const RECENTLY_MET_MS = 30 * DAY;

function nextQuarterHour(now: Instant): Instant {
  return Math.ceil(now / QUARTER_HOUR) * QUARTER_HOUR;
}

/** The time that all the slots share, without what has passed. */
export function sharedWindow(slots: PoolSlot[], now: Instant) {
  let startsAt = nextQuarterHour(now);
  let endsAt = Infinity;
  for (const slot of slots) {
    startsAt = Math.max(startsAt, slot.startsAt);
    endsAt = Math.min(endsAt, slot.endsAt);
  }
  return { startsAt, endsAt };
}

export function smallestSizeAt(
  { groupSize, smallestGroup, cutOffAt }: PoolSlot,
  now: Instant,
): number {
  return smallestGroup === null || now < cutOffAt ? groupSize : Math.min(smallestGroup, groupSize);
}

export function acceptsSize(slot: PoolSlot, size: number, now: Instant): boolean {
  return smallestSizeAt(slot, now) <= size && size <= slot.groupSize;
}

function wantSameMeal(a: PoolSlot, b: PoolSlot, now: Instant): boolean {
  const shareASize = smallestSizeAt(a, now) <= b.groupSize && smallestSizeAt(b, now) <= a.groupSize;
  return a.date === b.date && a.kind === b.kind && shareASize;
}

export function isResting(slot: PoolSlot): boolean {
  return slot.matchesLeft === 0;
}

export function overlapEnough(a: PoolSlot, b: PoolSlot, now: Instant): boolean {
  const { startsAt, endsAt } = sharedWindow([a, b], now);
  return endsAt - startsAt >= MIN_OVERLAP_MINUTES[a.kind] * MINUTE;
}

function withinBothRadii(a: PoolSlot, b: PoolSlot): boolean {
  return distanceM(a, b) <= Math.min(a.radiusM, b.radiusM);
}

function targetsAllow(a: Candidate, b: Candidate): boolean {
  const bothOpen = a.slot.target === 'open' && b.slot.target === 'open';
  return bothOpen || a.member.companyId === b.member.companyId;
}

/** Everybody is their own teammate, so two slots of one member never fit. */
function areTeammates(a: Member, b: Member): boolean {
  return a.companyId === b.companyId && a.teamKey === b.teamKey;
}

function avoids(a: Member, b: Member): boolean {
  return a.blocked.includes(b) || a.avoidedAddresses.includes(b.email);
}

export function haveMet(a: Member, b: Member): boolean {
  return a.met.includes(b);
}

function cancelledForThatDate(a: Candidate, b: Candidate): boolean {
  return a.member.cancelledWith.some(
    ({ member, date }) => member === b.member && date === a.slot.date,
  );
}

export function isWaitingForNew(slot: PoolSlot, now: Instant): boolean {
  return (slot.waitsForNew || slot.onlyNew) && !slot.isFirstDate && now < slot.cutOffAt;
}

function eitherPassesOver(a: Candidate, b: Candidate, now: Instant): boolean {
  if ((a.slot.onlyNew || b.slot.onlyNew) && haveMet(a.member, b.member)) return true;
  if (a.slot.isFirstDate || b.slot.isFirstDate) return false;
  if (!isWaitingForNew(a.slot, now) && !isWaitingForNew(b.slot, now)) return false;
  // A cancellation counts too, or cancelling Monday would book the same two for Wednesday.
  return (
    haveMet(a.member, b.member) || a.member.cancelledWith.some(({ member }) => member === b.member)
  );
}

/** The rules that can be checked before the slots' owners have been read. */
export function slotsFit(a: PoolSlot, b: PoolSlot, now: Instant): boolean {
  if (isResting(a) || isResting(b)) return false;
  return wantSameMeal(a, b, now) && overlapEnough(a, b, now) && withinBothRadii(a, b);
}

/** The rules that hold for any slots. The history of one of the two tells all about the pair. */
export function membersFit(a: Member, b: Member): boolean {
  if (!a.isHistoryKnown && !b.isHistoryKnown) return false;
  return !areTeammates(a, b) && !avoids(a, b) && !avoids(b, a);
}

export function pairFits(a: Candidate, b: Candidate, now: Instant): boolean {
  return (
    targetsAllow(a, b) &&
    slotsFit(a.slot, b.slot, now) &&
    membersFit(a.member, b.member) &&
    !cancelledForThatDate(a, b) &&
    !eitherPassesOver(a, b, now)
  );
}

export function pairsIn<Item>(items: Item[]): [Item, Item][] {
  return combinations(items, 2) as [Item, Item][];
}

/**
 * The shared window needs no check of its own: it is the overlap of the pair with the latest start
 * and the earliest end.
 */
export function groupFits(group: Candidate[], now: Instant): boolean {
  const isFull = group.every(({ slot }) => acceptsSize(slot, group.length, now));
  return isFull && pairsIn(group).every(([a, b]) => pairFits(a, b, now));
}
