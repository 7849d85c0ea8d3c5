import { addDays, format, isSameMonth, parseISO } from 'date-fns';

import type { Period, Unit } from './periods';

export const MEASURES = {
  activeMembers: {
    label: 'Active members',
    detail: 'Had at least one slot',
    isPercent: false,
  },
  meals: { label: 'Meals held', detail: 'Lunches and coffees', isPercent: false },
  firstMeetings: {
    label: 'First meetings',
    detail: 'Meals of people who had not met on Noonish',
    isPercent: false,
  },
  matchedPercent: {
    label: 'Slots matched',
    detail: 'Not counting deleted or cancelled ones',
    isPercent: true,
  },
  meetAgainPercent: {
    label: 'Would meet again',
    detail: 'Of all ratings. Counted a week after the month',
    isPercent: true,
  },
};

export type Measure = keyof typeof MEASURES;

const WEEKLY: Measure[] = ['activeMembers', 'meals', 'firstMeetings', 'matchedPercent'];

/** A week has so few ratings that an admin could guess whose they are. */
export const MEASURES_BY: Record<Unit, Measure[]> = {
  week: WEEKLY,
  month: [...WEEKLY, 'meetAgainPercent'],
};

// With a space at which no line breaks.
const DAY = 'd\u00a0MMM';

export function formatFigure(figure: number | null, isPercent: boolean): string {
  if (figure === null) return '–';
  return isPercent ? `${figure}%` : figure.toLocaleString('en');
}

/** As `4–10 Jan`, `28 Dec–3 Jan` or `January 2027`. */
export function describePeriod({ unit, start }: Period): string {
  const first = parseISO(start);
  if (unit === 'month') return format(first, 'MMMM yyyy');
  const last = addDays(first, 6);
  return `${format(first, isSameMonth(first, last) ? 'd' : DAY)}–${format(last, DAY)}`;
}

/** As `4 Jan` or `Jan`, for the axis of a chart. */
export function labelPeriod({ unit, start }: Period): string {
  return format(parseISO(start), unit === 'month' ? 'MMM' : DAY);
}
