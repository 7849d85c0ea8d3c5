import { differenceInCalendarDays, parseISO } from 'date-fns';
import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '@/core/time/types';

const MAX_AWAY_DAYS = 365;

export const awaySchema = z
  .object({ from: calendarDateSchema, to: calendarDateSchema })
  .refine(({ from, to }) => from <= to, 'The last day can’t be before the first.')
  .refine(
    ({ from, to }) => differenceInCalendarDays(parseISO(to), parseISO(from)) <= MAX_AWAY_DAYS,
    'Choose at most a year.',
  );

/** Days on which a member wants no slots, the first and the last included. */
export type Away = z.infer<typeof awaySchema>;

export function isAwayOn(date: CalendarDate, away: Away | null): boolean {
  return away !== null && away.from <= date && date <= away.to;
}

/** After a tap on a calendar: a later day closes a range of one, and any other starts a new one. */
export function withDayPicked(away: Away | null, date: CalendarDate): Away {
  const closesRange = away !== null && away.from === away.to && away.from < date;
  return { from: closesRange ? away.from : date, to: date };
}
