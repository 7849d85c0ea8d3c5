import type { Slot } from '@/core/model/slot';
import type { CalendarDate } from '@/core/time/types';

function takesUpTime({ state }: Slot): boolean {
  return state === 'open' || state === 'matched';
}

/** Windows that only touch don't overlap. */
function overlap(a: Slot, b: Slot): boolean {
  return a.date === b.date && a.startTime < b.endTime && b.startTime < a.endTime;
}

/** The dates on which a new or changed slot would overlap another of its owner's, of either kind. */
export function clashingDates(wanted: Slot[], stored: Slot[]): CalendarDate[] {
  const taken = stored.filter(takesUpTime);
  return wanted
    .filter((slot) => taken.some((other) => other.id !== slot.id && overlap(slot, other)))
    .map(({ date }) => date);
}
