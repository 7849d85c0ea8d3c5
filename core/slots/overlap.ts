import { isActive, type Slot } from '@/core/model/slot';
import type { CalendarDate } from '@/core/time/types';

/** It compares instants, as a member's slots can lie in different time zones. */
export function overlapsAny(slot: Slot, ownSlots: Slot[]): boolean {
  const others = ownSlots.filter((other) => other.id !== slot.id && isActive(other));
  return others.some(({ startsAt, endsAt }) => startsAt < slot.endsAt && slot.startsAt < endsAt);
}

/** The dates on which a new or changed slot would overlap another of its owner's. */
export function clashingDates(wanted: Slot[], ownSlots: Slot[]): CalendarDate[] {
  return wanted.filter((slot) => overlapsAny(slot, ownSlots)).map(({ date }) => date);
}
