import { isUpcoming, stateAt, type Match, type Place, type Proposal } from '@/core/model/match';
import { lineSchema } from '@/core/text/characters';
import { nameKey, searchKey } from '@/core/text/tidy';
import { MINUTE } from '@/core/time/durations';
import type { ClockTime, Instant } from '@/core/time/types';
import { minutesOfDay, quarterHours } from '@/core/time/wallClock';

export const placeNameSchema = lineSchema(80).refine(
  (name) => /[\p{L}\p{N}\p{S}]/u.test(name),
  'Enter the name of a place.',
);

/** Counted from the start of the window, so that the phone needs no time zone rules. */
export function instantIn({ window }: Match, time: ClockTime): Instant {
  return window.startsAt + (minutesOfDay(time) - minutesOfDay(window.startTime)) * MINUTE;
}

export function hasPassed(match: Match, time: ClockTime, now: Instant): boolean {
  return instantIn(match, time) <= now;
}

/** The times that can be proposed. The end of the window is none: somebody has to leave then. */
export function timesOnOffer(match: Match, now: Instant): ClockTime[] {
  const { startTime, endTime } = match.window;
  return quarterHours(startTime, endTime).filter(
    (time) => time < endTime && !hasPassed(match, time, now),
  );
}

/** A plan that has a time but no place can still get one while the meal is under way. */
export function canChoosePlace(match: Match, now: Instant): boolean {
  return isUpcoming(match, now) || (match.meetTime !== null && stateAt(match, now) === 'proposed');
}

export function isAgreed(match: Match, { acceptedBy }: Proposal<unknown>): boolean {
  return match.memberIds.every((id) => acceptedBy.includes(id));
}

export function agreedPlace({ venueId, venueName, venueLat, venueLng }: Match): Place | null {
  if (venueName === null) return null;
  const hasPin = venueLat !== null && venueLng !== null;
  return { venueId, name: venueName, position: hasPin ? { lat: venueLat, lng: venueLng } : null };
}

export function isSamePlace(a: Place, b: Place): boolean {
  return a.venueId === b.venueId && nameKey(a.name) === nameKey(b.name);
}

// A name of emoji alone has no search key.
const spellingOf = ({ name }: Place) => nameKey(searchKey(name) || name);

/** Whether a member means a known place, by choosing it or by typing its name. */
export function meansPlace(chosen: Place, known: Place): boolean {
  return chosen.venueId
    ? chosen.venueId === known.venueId
    : spellingOf(chosen) === spellingOf(known);
}
