import { addDays, formatISO, parseISO } from 'date-fns';
import { range } from 'es-toolkit';

import type { CalendarDate, ClockTime } from './types';

export const STEP_MINUTES = 15;

export function minutesOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function clockTimeOf(minutes: number): ClockTime {
  const twoDigits = (value: number) => String(value).padStart(2, '0');
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/** The quarter-hours from `first` to `last`, both included. */
export function quarterHours(first: ClockTime, last: ClockTime): ClockTime[] {
  return range(minutesOfDay(first), minutesOfDay(last) + 1, STEP_MINUTES).map(clockTimeOf);
}

export function daysAfter(date: CalendarDate, days: number): CalendarDate {
  return formatISO(addDays(parseISO(date), days), { representation: 'date' });
}
