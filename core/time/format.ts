import { differenceInCalendarDays, format, parseISO } from 'date-fns';

import type { CalendarDate, ClockTime, Instant } from './types';

const NEARBY_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** As `Mon 11 Jan`. */
export function formatDate(date: CalendarDate): string {
  return format(parseISO(date), 'EEE d MMM');
}

/** As `Today` or `Tomorrow` by the phone's own calendar, and otherwise as the date. */
export function formatDay(date: CalendarDate, now: Instant): string {
  return NEARBY_DAYS[differenceInCalendarDays(parseISO(date), now)] ?? formatDate(date);
}

/** As `13:30` or `1:30 PM`. */
export function formatTime(time: ClockTime, is24Hour: boolean): string {
  if (is24Hour) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)}\u00a0${hour < 12 ? 'AM' : 'PM'}`;
}

/** As `12:00–13:00`, `12:00–1:00 PM` or `11:30 AM–1:00 PM`. */
export function formatWindow(start: ClockTime, end: ClockTime, is24Hour: boolean): string {
  const window = `${formatTime(start, is24Hour)}–${formatTime(end, is24Hour)}`;
  const inOneHalfOfDay = start >= '12:00' || end < '12:00';
  return inOneHalfOfDay ? window.replace(/\s[AP]M/, '') : window;
}
