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

function wantSameMeal(a: PoolSlot, b: PoolSlot): boolean {
  return a.date === b.date && a.kind === b.kind && a.groupSize === b.groupSize;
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

function eitherBlocked(a: Member, b: Member): boolean {
  return a.blocked.includes(b) || b.blocked.includes(a);
}

function hasCancelledOn({ member, slot }: Candidate, other: Candidate): boolean {
  return member.cancelledOn.some(
    ({ date, memberIds }) => date === slot.date && memberIds.includes(other.member.id),
  );
}

export function haveMet(a: Member, b: Member): boolean {
  return a.met.includes(b);
}

export function waitEndsAt(slot: PoolSlot): Instant {
  return slot.startsAt - DAY;
}

export function isWaitingForNew(slot: PoolSlot, now: Instant): boolean {
  return slot.waitsForNew && now < waitEndsAt(slot);
}

function eitherPassesOver(a: Candidate, b: Candidate, now: Instant): boolean {
  const eitherWaits = isWaitingForNew(a.slot, now) || isWaitingForNew(b.slot, now);
  return eitherWaits && haveMet(a.member, b.member);
}

/** The rules that can be checked before the slots' owners have been read. */
export function slotsFit(a: PoolSlot, b: PoolSlot, now: Instant): boolean {
  return wantSameMeal(a, b) && overlapEnough(a, b, now) && withinBothRadii(a, b);
}

export function pairFits(a: Candidate, b: Candidate, now: Instant): boolean {
  return (
    targetsAllow(a, b) &&
    !areTeammates(a.member, b.member) &&
    slotsFit(a.slot, b.slot, now) &&
    !eitherBlocked(a.member, b.member) &&
    !hasCancelledOn(a, b) &&
    !hasCancelledOn(b, a) &&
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
  const isFull = group.length === group[0]?.slot.groupSize;
  return isFull && pairsIn(group).every(([a, b]) => pairFits(a, b, now));
}
