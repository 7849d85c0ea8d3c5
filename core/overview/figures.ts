import { memoize } from 'es-toolkit';

import { WEEKDAYS } from '@/core/model/slot';
import { weekdayOf } from '@/core/slots/dates';
import type { CalendarDate } from '@/core/time/types';

export const MIN_PEOPLE = 5;

/** Null where it would cover fewer than `MIN_PEOPLE`. */
type Figure = number | null;

export type Figures = {
  activeMembers: Figure;
  meals: Figure;
  firstMeetings: Figure;
  matchedPercent: Figure;
  meetAgainPercent: Figure;
  /** The share of each weekday's slots that went unmatched, from Monday to Friday. */
  unmatchedPercents: Figure[];
};

/** A slot that kept its match to the end, or that went unmatched. */
export type SlotOutcome = { userId: string; date: CalendarDate; matchId: string | null };

/** What one company's members did in one period. */
export type Activity = {
  slots: SlotOutcome[];
  /** The matches of those slots that took place. */
  meals: { id: string; isFirstMeeting: boolean }[];
  answers: { userId: string; meetAgain: boolean }[];
};

function countPeople(items: { userId: string }[]): number {
  return new Set(items.map(({ userId }) => userId)).size;
}

function percentOf<Item extends { userId: string }>(
  items: Item[],
  counts: (item: Item) => boolean,
) {
  if (countPeople(items) < MIN_PEOPLE) return null;
  return Math.round((100 * items.filter(counts).length) / items.length);
}

/** A count of meals covers the members who ate them. None at all covers everybody who posted. */
function countMeals(meals: Activity['meals'], slots: SlotOutcome[]): Figure {
  const ids = new Set<string | null>(meals.map(({ id }) => id));
  const covered = meals.length === 0 ? slots : slots.filter(({ matchId }) => ids.has(matchId));
  return countPeople(covered) < MIN_PEOPLE ? null : meals.length;
}

export function countFigures({ slots, meals, answers }: Activity): Figures {
  const people = countPeople(slots);
  const firstMeetings = meals.filter(({ isFirstMeeting }) => isFirstMeeting);
  const cachedWeekdayOf = memoize(weekdayOf);
  const slotsOn = (weekday: number) =>
    slots.filter(({ date }) => cachedWeekdayOf(date) === weekday);

  return {
    activeMembers: people < MIN_PEOPLE ? null : people,
    meals: countMeals(meals, slots),
    firstMeetings: countMeals(firstMeetings, slots),
    matchedPercent: percentOf(slots, ({ matchId }) => matchId !== null),
    meetAgainPercent: percentOf(answers, ({ meetAgain }) => meetAgain),
    unmatchedPercents: WEEKDAYS.map((weekday) =>
      percentOf(slotsOn(weekday), ({ matchId }) => matchId === null),
    ),
  };
}

export const NO_FIGURES = countFigures({ slots: [], meals: [], answers: [] });
