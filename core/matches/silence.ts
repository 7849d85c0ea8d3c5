import { isUpcoming, type Match } from '@/core/model/match';
import { cutOffDateOf, cutOffOf } from '@/core/slots/cutOff';
import { HOUR, MINUTE } from '@/core/time/durations';
import type { CalendarDate, Instant } from '@/core/time/types';
import { daysAfter } from '@/core/time/wallClock';
import { dateAt, instantAt } from '@/core/time/zones';

const DAYTIME = { from: '08:00', to: '18:00' };
const TIME_TO_ANSWER_MS = 2 * HOUR;

const REMINDER_TIME = '09:00';
// A reminder any sooner would only repeat the email about the new match.
const MIN_REMINDER_DELAY_MS = 3 * HOUR;

/** When the others have had two daytime hours to answer. */
function endOfTimeToAnswer(now: Instant, timeZone: string): Instant {
  const today = dateAt(now, timeZone);
  const nextMinute = Math.ceil(now / MINUTE) * MINUTE;
  const start = Math.max(nextMinute, instantAt(today, DAYTIME.from, timeZone));
  const leftTodayMs = Math.max(0, instantAt(today, DAYTIME.to, timeZone) - start);
  if (leftTodayMs >= TIME_TO_ANSWER_MS) return start + TIME_TO_ANSWER_MS;
  return instantAt(daysAfter(today, 1), DAYTIME.from, timeZone) + TIME_TO_ANSWER_MS - leftTodayMs;
}

export function hasAnswered(match: Match, userId: string): boolean {
  return userId in match.waitsUntil;
}

/** Records that a member has written or accepted. Only their first answer sets their deadline. */
export function afterAnswering(match: Match, userId: string, now: Instant): Match {
  if (hasAnswered(match, userId)) return match;
  const { date, timeZone } = match;
  const deadline = Math.max(cutOffOf(date, timeZone), endOfTimeToAnswer(now, timeZone));
  return { ...match, waitsUntil: { ...match.waitsUntil, [userId]: deadline } };
}

export function silentIdsOf(match: Match): string[] {
  return match.memberIds.filter((id) => !hasAnswered(match, id));
}

/** From when a member may leave a silent partner, or null if that doesn't come before the meal. */
export function silenceDeadline(match: Match, userId: string, now: Instant): Instant | null {
  const deadline = match.waitsUntil[userId];
  if (deadline === undefined || silentIdsOf(match).length === 0) return null;
  return isUpcoming(match, Math.max(deadline, now)) ? deadline : null;
}

/** The morning of a date's cut-off, or null for a match that is booked too late for that. */
export function reminderTimeOf(date: CalendarDate, timeZone: string, now: Instant): Instant | null {
  const morning = instantAt(cutOffDateOf(date), REMINDER_TIME, timeZone);
  return morning >= now + MIN_REMINDER_DELAY_MS ? morning : null;
}
