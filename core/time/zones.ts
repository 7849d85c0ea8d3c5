import { tz } from '@date-fns/tz';
import { format, parseISO } from 'date-fns';

import { MINUTE } from './durations';
import type { CalendarDate, ClockTime, Instant } from './types';
import { minutesOfDay } from './wallClock';

type Window = { date: CalendarDate; startTime: ClockTime; endTime: ClockTime };

export function instantAt(date: CalendarDate, time: ClockTime, timeZone: string): Instant {
  return parseISO(`${date}T${time}`, { in: tz(timeZone) }).getTime();
}

/** A start that a clock change skips moves forward, and takes the end along if it would pass it. */
export function instantsOfWindow({ date, startTime, endTime }: Window, timeZone: string) {
  const startsAt = instantAt(date, startTime, timeZone);
  const endsAt = instantAt(date, endTime, timeZone);
  const lengthMs = (minutesOfDay(endTime) - minutesOfDay(startTime)) * MINUTE;
  return { startsAt, endsAt: endsAt > startsAt ? endsAt : startsAt + lengthMs };
}

export function dateAt(instant: Instant, timeZone: string): CalendarDate {
  return format(instant, 'yyyy-MM-dd', { in: tz(timeZone) });
}

export function timeAt(instant: Instant, timeZone: string): ClockTime {
  return format(instant, 'HH:mm', { in: tz(timeZone) });
}
