import { getISODay, parseISO } from 'date-fns';
import { range } from 'es-toolkit';

import type { CalendarDate, ClockTime } from '@/core/time/types';
import { daysAfter } from '@/core/time/wallClock';

const DAYS_AHEAD = 14;

/** What the calendar and the clock on the wall say at a member's spot. */
export type SpotClock = { date: CalendarDate; time: ClockTime };

export function weekdayOf(date: CalendarDate): number {
  return getISODay(parseISO(date));
}

/**
 * The dates of these weekdays whose start lies after now and up to the same time 14 days on.
 * Counting on the wall clock gives each weekday exactly two, also across a clock change.
 */
export function datesAhead(
  weekdays: number[],
  startTime: ClockTime,
  clock: SpotClock,
): CalendarDate[] {
  const firstDay = startTime > clock.time ? 0 : 1;
  return range(firstDay, firstDay + DAYS_AHEAD)
    .map((days) => daysAfter(clock.date, days))
    .filter((date) => weekdays.includes(weekdayOf(date)));
}
