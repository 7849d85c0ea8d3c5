import type { WeeklyHours } from '@/core/model/venue';
import { weekdayOf } from '@/core/slots/dates';
import type { CalendarDate, ClockTime } from '@/core/time/types';
import { daysAfter } from '@/core/time/wallClock';

/** A venue's day runs from this hour to the same on the next, so an evening isn't cut at midnight. */
export const DAY_STARTS_AT = '05:00';

type Span = { startTime: ClockTime; endTime: ClockTime };

/** Monday is 1. A span that ends when it starts lasts the whole day. */
export function spansOn(hours: WeeklyHours, weekday: number): Span[] {
  const day = hours[weekday - 1];
  if (!day) return [];
  return day.split(',').map((span) => ({ startTime: span.slice(0, 5), endTime: span.slice(6) }));
}

function holds({ startTime, endTime }: Span, time: ClockTime): boolean {
  const passesMidnight = endTime <= startTime;
  return passesMidnight ? time >= startTime || time < endTime : time >= startTime && time < endTime;
}

/** A venue whose hours are not known never counts as closed. */
export function isClosedAt(
  hours: WeeklyHours | null,
  date: CalendarDate,
  time: ClockTime,
): boolean {
  if (!hours) return false;
  const day = time < DAY_STARTS_AT ? daysAfter(date, -1) : date;
  return !spansOn(hours, weekdayOf(day)).some((span) => holds(span, time));
}
