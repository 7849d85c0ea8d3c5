import { sortBy } from 'es-toolkit';

import { LISTED_AFTER_END_MS, type Slot, type SlotEndReason } from '@/core/model/slot';
import type { Instant } from '@/core/time/types';

import { expireSlot } from './transitions';

/** The member would not post these dates again, so the ended slot is of no use to them. */
const UNLISTED_REASONS: (SlotEndReason | null)[] = [
  'rested',
  'deleted',
  'away',
  'paused',
  'dayRemoved',
  'lostAccess',
];

/** The stored state turns `expired` only at the next sweep, so this goes by the clock. */
function expireIfOver(slot: Slot, now: Instant): Slot {
  return slot.state === 'open' && slot.endsAt <= now ? expireSlot(slot) : slot;
}

/** A member's slots as they see them now, the earliest first. */
export function listedSlots(stored: Slot[], now: Instant): Slot[] {
  const listed = stored.filter(
    ({ endReason, endsAt }) =>
      !UNLISTED_REASONS.includes(endReason) && now < endsAt + LISTED_AFTER_END_MS,
  );
  return sortBy(listed, ['date', 'startTime']).map((slot) => expireIfOver(slot, now));
}

/** The open slots of the series that this one belongs to. */
export function openInSeries(slots: Slot[], { seriesId }: Slot): Slot[] {
  return slots.filter((slot) => slot.seriesId === seriesId && slot.state === 'open');
}
