import { range, without } from 'es-toolkit';

import type { CalendarDate } from '@/core/time/types';
import { daysAfter } from '@/core/time/wallClock';

import { weekdayOf } from './dates';

/** The dates of a post: every date of these weekdays, apart from the skipped ones. */
export type Selection = { weekdays: number[]; skippedDates: CalendarDate[] };

export const NO_DAYS: Selection = { weekdays: [], skippedDates: [] };

export function isSelected(date: CalendarDate, { weekdays, skippedDates }: Selection): boolean {
  return weekdays.includes(weekdayOf(date)) && !skippedDates.includes(date);
}

function withoutWeekday({ weekdays, skippedDates }: Selection, weekday: number): Selection {
  return {
    weekdays: without(weekdays, weekday),
    skippedDates: skippedDates.filter((date) => weekdayOf(date) !== weekday),
  };
}

function withWeekday(selection: Selection, weekday: number, except: CalendarDate[]): Selection {
  return {
    weekdays: [...selection.weekdays, weekday],
    skippedDates: [
      ...selection.skippedDates,
      ...except.filter((date) => weekdayOf(date) === weekday),
    ],
  };
}

/** A closed date starts switched off. */
export function toggleWeekday(
  selection: Selection,
  weekday: number,
  closedDates: CalendarDate[],
): Selection {
  return selection.weekdays.includes(weekday)
    ? withoutWeekday(selection, weekday)
    : withWeekday(selection, weekday, closedDates);
}

/** It also skips the date that enters the 14 days when today's start time passes. */
export function withOnlyDate(
  selection: Selection,
  date: CalendarDate,
  today: CalendarDate,
): Selection {
  const inReach = range(15).map((days) => daysAfter(today, days));
  return withWeekday(selection, weekdayOf(date), without(inReach, date));
}

export function toggleDate(
  selection: Selection,
  date: CalendarDate,
  offered: CalendarDate[],
  today: CalendarDate,
): Selection {
  const weekday = weekdayOf(date);
  if (!selection.weekdays.includes(weekday)) return withOnlyDate(selection, date, today);
  if (!isSelected(date, selection))
    return { ...selection, skippedDates: without(selection.skippedDates, date) };

  const rest = { ...selection, skippedDates: [...selection.skippedDates, date] };
  const hasOtherDate = offered.some(
    (other) => weekdayOf(other) === weekday && isSelected(other, rest),
  );
  return hasOtherDate ? rest : withoutWeekday(selection, weekday);
}
