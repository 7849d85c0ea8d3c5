import { sortBy } from 'es-toolkit';

import { DELETED, LISTED_AFTER_END, type Slot } from '@/core/model/slot';
import type { Instant } from '@/core/time/types';

function isDeleted({ state, matchId }: Slot): boolean {
  return state === DELETED.state && matchId === DELETED.matchId;
}

/** The stored state trails the clock until the next sweep. */
function byTheClock(slot: Slot, now: Instant): Slot {
  return slot.state === 'open' && slot.endsAt <= now ? { ...slot, state: 'expired' } : slot;
}

/** A member's slots as they see them now, the earliest first. */
export function listedSlots(stored: Slot[], now: Instant): Slot[] {
  const listed = stored.filter((slot) => !isDeleted(slot) && now < slot.endsAt + LISTED_AFTER_END);
  return sortBy(listed, ['date', 'startTime']).map((slot) => byTheClock(slot, now));
}

/** The open slots of the series that this one belongs to. */
export function openInSeries(slots: Slot[], { seriesId }: Slot): Slot[] {
  return slots.filter((slot) => slot.seriesId === seriesId && slot.state === 'open');
}
