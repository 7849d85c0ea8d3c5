import { partnersOf, stateAt, type Match } from '@/core/model/match';
import { Refusal } from '@/core/refusal';
import type { Instant } from '@/core/time/types';

export const LOW_RATINGS_TO_FLAG = 3;

export function isLow(stars: number): boolean {
  return stars === 1 || stars === 2;
}

/** Why a match can't be rated now, or null when it can. It goes by the clock, not by the sweep. */
export function whyNotRatable(match: Match, now: Instant): string | null {
  const state = stateAt(match, now);
  if (state === 'cancelled') return 'This match was cancelled, so there is nothing to rate.';
  return state === 'done' ? null : 'Rating opens an hour after you meet.';
}

/** Whom a low rating counts against: in a pair the partner, and in a group whoever it names. */
export function subjectOf(match: Match, raterId: string, aboutId: string | null): string | null {
  const partnerIds = partnersOf(match, raterId).map(({ id }) => id);
  if (aboutId !== null && !partnerIds.includes(aboutId)) {
    throw new Refusal('invalid-argument', 'Choose somebody who was there with you.');
  }
  const [partnerId = null, ...others] = partnerIds;
  return others.length === 0 ? partnerId : aboutId;
}
