import { formatDuration } from 'date-fns';
import { upperFirst } from 'es-toolkit';

import { WEEKDAYS, type Repeat, type SlotSettings } from '@/core/model/slot';
import { countOf } from '@/core/text/countOf';
import { listWords } from '@/core/text/listWords';
import { formatDate } from '@/core/time/format';
import type { CalendarDate } from '@/core/time/types';
import { minutesOfDay } from '@/core/time/wallClock';

import type { Away } from './away';
import { BAN } from './ban';

export const ALREADY_TAKEN = 'You already have a slot then.';

export const INVITATION =
  'Lunch or coffee sometime? Noonish seats us with colleagues from other teams. Get the app, sign in with your work email and post a slot.';

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];

export function nameOfWeekday(weekday: number): { long: string; short: string } {
  const long = WEEKDAY_NAMES[weekday - 1] ?? '';
  return { long, short: long.slice(0, 3) };
}

/** As `Lunch every Mon and Wed`. */
export function describeRepeat({ settings, weekdays }: Repeat): string {
  const chosen = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  const names = listWords(chosen.map((weekday) => nameOfWeekday(weekday).short));
  return `${upperFirst(settings.kind)} every ${chosen.length === WEEKDAYS.length ? 'weekday' : names}`;
}

/** As `1 hour 15 minutes`. */
export function describeLength({ startTime, endTime }: SlotSettings): string {
  const minutes = Math.max(0, minutesOfDay(endTime) - minutesOfDay(startTime));
  return formatDuration({ hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

export function describeAway({ from, to }: Away): string {
  return from === to ? formatDate(from) : `${formatDate(from)} to ${formatDate(to)}`;
}

export function describeBan(endsOn: CalendarDate): string {
  const cause = `After ${BAN.cancellations} cancellations in ${BAN.withinDays} days`;
  return `${cause}, new slots and repeats are paused. You can post again on ${formatDate(endsOn)}.`;
}

/** As `1 match and 3 open slots`, without what there is none of. */
export function describePlans(matches: number, openSlots: number): string {
  return [
    ...(matches > 0 ? [countOf(matches, 'match', 'matches')] : []),
    ...(openSlots > 0 ? [countOf(openSlots, 'open slot')] : []),
  ].join(' and ');
}
