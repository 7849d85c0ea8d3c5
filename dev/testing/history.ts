import { getISODay, parseISO } from 'date-fns';
import { chunk, range } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { countFigures, type Activity } from '@/core/overview/figures';
import {
  finishedPeriodsFrom,
  firstUnfinishedDate,
  nextPeriod,
  periodOf,
  UNITS,
  type Period,
} from '@/core/overview/periods';
import { createRandom, type Random } from '@/core/random';
import type { CalendarDate, Instant } from '@/core/time/types';
import { daysAfter } from '@/core/time/wallClock';
import { periodId, periodsIn } from '@/functions/src/overview/collections';

import { storeAll } from './records';

type History = { companyId: string; memberCount: number; days: number; now: Instant };
type Day = Activity & { date: CalendarDate };

// In percent, from Monday to Sunday.
const POSTING = [16, 30, 34, 30, 14, 0, 0];
const MATCHING = [76, 93, 96, 90, 58, 0, 0];

/** `age` runs from 0 to 1. With it more members post, and fewer are new to each other. */
function playDay(random: Random, memberCount: number, date: CalendarDate, age: number): Day {
  const happens = (percent = 0) => random.below(100) < percent;
  const weekday = getISODay(parseISO(date)) - 1;
  const posting = (POSTING[weekday] ?? 0) * (0.35 + 0.65 * age);
  const posterIds = range(memberCount)
    .map(String)
    .filter(() => happens(posting));
  const pairs = chunk(posterIds, 2).map((userIds, index) => ({
    userIds,
    id: `${date} ${index}`,
    isMatched: userIds.length === 2 && happens(MATCHING[weekday]),
    isFirstMeeting: happens(96 - 28 * age),
  }));
  const meals = pairs.filter(({ isMatched }) => isMatched);

  return {
    date,
    meals,
    slots: pairs.flatMap(({ id, userIds, isMatched }) =>
      userIds.map((userId) => ({ userId, date, matchId: isMatched ? id : null })),
    ),
    answers: meals.flatMap(({ userIds }) =>
      userIds.map((userId) => ({ userId, meetAgain: happens(84 + 8 * age) })),
    ),
  };
}

function figuresOf(period: Period, days: Day[]) {
  const end = nextPeriod(period).start;
  const within = days.filter(({ date }) => date >= period.start && date < end);
  return countFigures({
    slots: within.flatMap(({ slots }) => slots),
    meals: within.flatMap(({ meals }) => meals),
    answers: period.unit === 'month' ? within.flatMap(({ answers }) => answers) : [],
  });
}

/** Stores the overview of a company in which Noonish has been catching on for some days. */
export function addHistory(db: Firestore, { companyId, memberCount, days, now }: History) {
  const random = createRandom(1);
  const firstDate = daysAfter(firstUnfinishedDate(now), -days);
  const played = range(days).map((day) =>
    playDay(random, memberCount, daysAfter(firstDate, day), day / days),
  );
  const periods = UNITS.flatMap((unit) =>
    finishedPeriodsFrom(nextPeriod(periodOf(unit, firstDate)), now),
  );
  return storeAll(
    periodsIn(db),
    periods.map((period) => ({
      ...period,
      id: periodId(companyId, period),
      companyId,
      figures: figuresOf(period, played),
      dueAt: null,
    })),
  );
}
