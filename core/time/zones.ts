import { tz } from '@date-fns/tz';
import { format, parseISO } from 'date-fns';

import type { CalendarDate, ClockTime, Instant } from './types';

export function instantAt(date: CalendarDate, time: ClockTime, timeZone: string): Instant {
  return parseISO(`${date}T${time}`, { in: tz(timeZone) }).getTime();
}

export function dateAt(instant: Instant, timeZone: string): CalendarDate {
  return format(instant, 'yyyy-MM-dd', { in: tz(timeZone) });
}

export function timeAt(instant: Instant, timeZone: string): ClockTime {
  return format(instant, 'HH:mm', { in: tz(timeZone) });
}
