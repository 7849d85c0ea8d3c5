import { z } from 'zod';

/** Milliseconds since 1970, which read the same in Firestore, in a call and in the phone's cache. */
export type Instant = number;

/** A day at the member's location, as `2027-01-07`. */
export type CalendarDate = string;

/** A wall-clock time at the member's location, as `12:30`. */
export type ClockTime = string;

export const calendarDateSchema = z.iso.date('Choose a date.');

export const clockTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):(00|15|30|45)$/, 'Choose a time on the quarter-hour.');
