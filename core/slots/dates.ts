import {
  eachWeekOfInterval,
  endOfMonth,
  formatISO,
  getISODay,
  isSameMonth,
  parseISO,
  startOfMonth,
} from 'date-fns';
import { range } from 'es-toolkit';

import { WEEKDAYS } from '@/core/model/slot';
import { MINUTE } from '@/core/time/durations';
import type { CalendarDate, ClockTime, Instant } from '@/core/time/types';
import { daysAfter } from '@/core/time/wallClock';

const DAYS_AHEAD = 14;

/** What the calendar and the clock on the wall say at a member's location. */
export type LocalClock = { date: CalendarDate; time: ClockTime };

export function clockAtOffset(instant: Instant, utcOffsetMinutes: number): LocalClock {
  const shifted = new Date(instant + utcOffsetMinutes * MINUTE).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

export function weekdayOf(date: CalendarDate): number {
  return getISODay(parseISO(date));
}

/** Monday to Friday of the calendar week that holds a date. */
export function workWeekOf(date: CalendarDate): CalendarDate[] {
  return WEEKDAYS.map((weekday) => daysAfter(date, weekday - weekdayOf(date)));
}

/**
 * The dates of these weekdays whose start lies after now and up to the same time 14 days on.
 * Counting on the wall clock gives each weekday exactly two, also across a clock change.
 */
export function datesAhead(
  weekdays: number[],
  startTime: ClockTime,
  clock: LocalClock,
): CalendarDate[] {
  const firstDay = startTime > clock.time ? 0 : 1;
  return range(firstDay, firstDay + DAYS_AHEAD)
    .map((days) => daysAfter(clock.date, days))
    .filter((date) => weekdays.includes(weekdayOf(date)));
}

/** Monday to Friday of each week that has one of those days in the month. */
export function workWeeksOf(month: Date): CalendarDate[][] {
  const sundays = eachWeekOfInterval({ start: startOfMonth(month), end: endOfMonth(month) });
  return sundays
    .map((sunday) => formatISO(sunday, { representation: 'date' }))
    .map((sunday) => WEEKDAYS.map((weekday) => daysAfter(sunday, weekday)))
    .filter((week) => week.some((date) => isSameMonth(parseISO(date), month)));
}
