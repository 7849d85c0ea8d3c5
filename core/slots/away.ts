import { differenceInCalendarDays, parseISO } from 'date-fns';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import type { Absence } from '@/core/model/user';
import { calendarDateSchema, type CalendarDate } from '@/core/time/types';

const MAX_AWAY_DAYS = 365;

export const absenceSchema = z
  .object({ from: calendarDateSchema, to: calendarDateSchema })
  .refine(({ from, to }) => from <= to, 'The last day can’t be before the first.')
  .refine(
    ({ from, to }) => differenceInCalendarDays(parseISO(to), parseISO(from)) <= MAX_AWAY_DAYS,
    'Choose at most a year.',
  );

export function isAwayOn(date: CalendarDate, absences: Absence[]): boolean {
  return absences.some(({ from, to }) => from <= date && date <= to);
}

/** Those that are not over, the earliest first. */
export function comingAbsences(absences: Absence[], today: CalendarDate): Absence[] {
  const coming = absences.filter(({ to }) => today <= to);
  return sortBy(coming, ['from']);
}

/** After a tap on a calendar: a later day closes a range of one, and any other starts a new one. */
export function withDayPicked(away: Absence | null, date: CalendarDate): Absence {
  const closesRange = away !== null && away.from === away.to && away.from < date;
  return { from: closesRange ? away.from : date, to: date };
}
