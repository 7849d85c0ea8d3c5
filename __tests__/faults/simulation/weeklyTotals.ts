import { range, uniq } from 'es-toolkit';

import type { Match } from '@/core/model/match';
import type { Slot } from '@/core/model/slot';
import { daysAfter } from '@/core/time/wallClock';

const peopleIn = (slots: Slot[]) => uniq(slots.map(({ userId }) => userId)).length;
const ifAboutFive = (slots: Slot[], figure: number) => (peopleIn(slots) >= 5 ? figure : null);

function percentIn(slots: Slot[], state: Slot['state']) {
  const count = slots.filter((slot) => slot.state === state).length;
  return ifAboutFive(slots, Math.round((100 * count) / slots.length));
}

function countOf(meals: Match[], slots: Slot[]) {
  const seats = slots.filter(({ id }) => meals.some(({ slotIds }) => slotIds.includes(id)));
  return ifAboutFive(meals.length > 0 ? seats : slots, meals.length);
}

/** What a company's overview should show for a week, counted without the server's code. */
export function weeklyTotals(companySlots: Slot[], matches: Match[], monday: string) {
  const dates = range(5).map((day) => daysAfter(monday, day));
  const slots = companySlots
    .filter(({ date }) => dates.includes(date))
    .filter(({ state, endReason }) => state === 'matched' || endReason === 'unmatched');
  const meals = matches.filter(
    ({ state, slotIds }) => state === 'done' && slots.some(({ id }) => slotIds.includes(id)),
  );
  const firstMeetings = meals.filter(({ reason }) => reason.firstMeeting);
  const slotsOn = (date: string) => slots.filter((slot) => slot.date === date);

  return {
    activeMembers: ifAboutFive(slots, peopleIn(slots)),
    meals: countOf(meals, slots),
    firstMeetings: countOf(firstMeetings, slots),
    matchedPercent: percentIn(slots, 'matched'),
    meetAgainPercent: null,
    unmatchedPercents: dates.map((date) => percentIn(slotsOn(date), 'expired')),
  };
}
