import { differenceInCalendarDays, parseISO } from 'date-fns';
import { z } from 'zod';

import { calendarDateSchema, type CalendarDate } from '@/core/time/types';

export const MAX_AWAY_DAYS = 365;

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
