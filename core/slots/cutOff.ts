import type { Slot } from '@/core/model/slot';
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

/** For a slot that was stored without its cut-off. It is an hour off across a clock change. */
export function estimateCutOff({
  date,
  startTime,
  startsAt,
}: Pick<Slot, 'date' | 'startTime' | 'startsAt'>): Instant {
  const leadMs =
    Date.parse(`${date}T${startTime}Z`) - Date.parse(`${cutOffDateOf(date)}T${CUT_OFF_TIME}Z`);
  return startsAt - leadMs;
}
