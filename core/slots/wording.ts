import { formatDuration } from 'date-fns';
import { upperFirst } from 'es-toolkit';

import { isResting, isWaitingForNew } from '@/core/matching/rules';
import { WEEKDAYS, type Repeat, type Slot, type SlotSettings } from '@/core/model/slot';
import type { Absence } from '@/core/model/user';
import { countOf } from '@/core/text/countOf';
import { listWords } from '@/core/text/listWords';
import { formatDate, formatTime } from '@/core/time/format';
import type { Instant } from '@/core/time/types';
import { minutesOfDay } from '@/core/time/wallClock';

import { BAN } from './ban';
import { CUT_OFF_TIME, cutOffDateOf } from './cutOff';
import type { LocalClock } from './dates';

export const ALREADY_TAKEN = 'You already have a slot then.';

export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];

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

export function describeAway({ from, to }: Absence): string {
  return from === to ? formatDate(from) : `${formatDate(from)} to ${formatDate(to)}`;
}

export function describeBan(end: LocalClock, is24Hour = true): string {
  const cause = `After ${BAN.cancellations} cancellations in ${BAN.withinDays} days`;
  return `${cause}, new slots and routines are paused. You can post again on ${formatDate(end.date)} after ${formatTime(end.time, is24Hour)}.`;
}

export function describeWeeklyLimit(perWeek: number): string {
  return `At most ${countOf(perWeek, 'match', 'matches')} a week`;
}

export function describeCutOff({ date }: Slot, is24Hour: boolean): string {
  return `${formatDate(cutOffDateOf(date))}, ${formatTime(CUT_OFF_TIME, is24Hour)}`;
}

/** What an open slot waits for, if that is more than somebody who fits. */
export function describeWait(slot: Slot, now: Instant, is24Hour: boolean): string | undefined {
  const cutOff = describeCutOff(slot, is24Hour);
  if (isResting(slot)) return 'Resting · your week is full';
  if (slot.onlyNew) return 'Looking for someone new';
  if (isWaitingForNew(slot, now)) return `Looking for someone new until ${cutOff}`;
  if (slot.hasWaitingPartner && now < slot.cutOffAt) return `May get a match on ${cutOff}`;
  return undefined;
}

/** As `1 match and 3 open slots`, without what there is none of. */
export function describePlans(matches: number, openSlots: number): string {
  return [
    ...(matches > 0 ? [countOf(matches, 'match', 'matches')] : []),
    ...(openSlots > 0 ? [countOf(openSlots, 'open slot')] : []),
  ].join(' and ');
}
