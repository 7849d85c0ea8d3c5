import type { Slot } from '@/core/model/slot';
import type { CalendarDate } from '@/core/time/types';

type Window = Pick<Slot, 'date' | 'startTime' | 'endTime'>;

/** Whether a slot, of either kind, takes up some of a window. Windows that only touch leave room. */
export function occupies(slot: Slot, { date, startTime, endTime }: Window): boolean {
  const isLive = slot.state === 'open' || slot.state === 'matched';
  return isLive && slot.date === date && slot.startTime < endTime && startTime < slot.endTime;
}

/** The dates on which a new or changed slot would overlap another of its owner's. */
export function clashingDates(wanted: Slot[], stored: Slot[]): CalendarDate[] {
  return wanted
    .filter((slot) => stored.some((other) => other.id !== slot.id && occupies(other, slot)))
    .map(({ date }) => date);
}
