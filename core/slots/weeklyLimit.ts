import { unionBy } from 'es-toolkit';

import type { Slot } from '@/core/model/slot';
import type { Instant } from '@/core/time/types';

import { workWeekOf } from './dates';
import { markDue } from './transitions';

function countMatchesLeft({ perWeek, seriesId, date }: Slot, ownSlots: Slot[]): number | null {
  if (perWeek === null) return null;
  const week = workWeekOf(date);
  const used = ownSlots.filter(
    (slot) => slot.usesWeeklyLimit && slot.seriesId === seriesId && week.includes(slot.date),
  );
  return Math.max(0, perWeek - used.length);
}

function recount(slot: Slot, ownSlots: Slot[], now: Instant): Slot {
  if (slot.state !== 'open') return slot;
  const matchesLeft = countMatchesLeft(slot, ownSlots);
  if (matchesLeft === slot.matchesLeft) return slot;
  const wakes = slot.matchesLeft === 0;
  return wakes ? markDue({ ...slot, matchesLeft }, now) : { ...slot, matchesLeft };
}

/** All the slots to store for a change: the changed ones, and those that rest or wake because of it. */
export function applyWeeklyLimits(changed: Slot[], stored: Slot[], now: Instant): Slot[] {
  const all = unionBy(changed, stored, ({ id }) => id);
  return all.map((slot) => recount(slot, all, now)).filter((slot) => !stored.includes(slot));
}
