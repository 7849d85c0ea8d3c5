import { addMonths, addWeeks, formatISO, parseISO, startOfISOWeek, startOfMonth } from 'date-fns';

import { HOUR } from '@/core/time/durations';
import type { CalendarDate, Instant } from '@/core/time/types';

import type { Figures } from './figures';

export const UNITS = ['week', 'month'] as const;
export type Unit = (typeof UNITS)[number];

export type Period = { unit: Unit; start: CalendarDate };

export type CountedPeriod = Period & { figures: Figures };

/** The finished periods, oldest first. */
export type Overview = Record<Unit, CountedPeriod[]>;

const CALENDAR = {
  week: { startOf: startOfISOWeek, add: addWeeks },
  month: { startOf: startOfMonth, add: addMonths },
};

/** How far the last time zone is behind UTC. */
const LAST_ZONE_MS = 12 * HOUR;

const dateOf = (date: Date) => formatISO(date, { representation: 'date' });

export function periodOf(unit: Unit, date: CalendarDate): Period {
  return { unit, start: dateOf(CALENDAR[unit].startOf(parseISO(date))) };
}

export function nextPeriod({ unit, start }: Period): Period {
  return { unit, start: dateOf(CALENDAR[unit].add(parseISO(start), 1)) };
}

/** The earliest date that it still is somewhere. A company can have members in any time zone. */
export function firstUnfinishedDate(now: Instant): CalendarDate {
  return new Date(now - LAST_ZONE_MS).toISOString().slice(0, 10);
}

export function finishesAt(period: Period): Instant {
  return Date.parse(nextPeriod(period).start) + LAST_ZONE_MS;
}

export function finishedPeriodsFrom(first: Period, now: Instant): Period[] {
  return finishesAt(first) > now ? [] : [first, ...finishedPeriodsFrom(nextPeriod(first), now)];
}
