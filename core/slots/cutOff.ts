import type { CalendarDate, Instant } from '@/core/time/types';
import { daysAfter } from '@/core/time/wallClock';
import { instantAt } from '@/core/time/zones';

import { weekdayOf } from './dates';

export const CUT_OFF_TIME = '15:00';

/** The weekday before a date, so Friday for Monday. */
export function cutOffDateOf(date: CalendarDate): CalendarDate {
  return daysAfter(date, weekdayOf(date) === 1 ? -3 : -1);
}

/** When all that still waits for a date is planned as one pool. */
export function cutOffOf(date: CalendarDate, timeZone: string): Instant {
  return instantAt(cutOffDateOf(date), CUT_OFF_TIME, timeZone);
}
