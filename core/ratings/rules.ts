import { RATING_PROMPT_MS } from '@/core/matches/recent';
import { DONE_AFTER_MS, partnersOf, type Match } from '@/core/model/match';
import { Refusal } from '@/core/refusal';
import type { Instant } from '@/core/time/types';

export const LOW_RATINGS_TO_FLAG = 3;

export function isLow(stars: number): boolean {
  return stars === 1 || stars === 2;
}

export type Rater = { userId: string; blockedIds: string[] };

/** People often meet at the proposed time without accepting it, so the meal may have taken place. */
function wasLeftAfterProposedTime({ meetTime, cancelledAt, window }: Match): boolean {
  return meetTime === null && cancelledAt !== null && cancelledAt >= window.startsAt;
}

function canRateCancelled(match: Match, { userId, blockedIds }: Rater): boolean {
  const hasBlockedPartner = match.memberIds.some((id) => blockedIds.includes(id));
  return wasLeftAfterProposedTime(match) && (match.cancelledBy !== userId || hasBlockedPartner);
}

/** Why a match can't be rated now, or null when it can. It goes by the clock, not by the sweep. */
export function whyNotRatable(match: Match, rater: Rater, now: Instant): string | null {
  if (match.state === 'cancelled' && !canRateCancelled(match, rater)) {
    return 'This match was cancelled, so there is nothing to rate.';
  }
  const isOver = match.state === 'done' || now >= match.meetsAt + DONE_AFTER_MS;
  return isOver ? null : 'Rating opens an hour after you meet.';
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

/** The meals that Home asks about, the latest first. An older one can still be rated in its chat. */
export function matchesToRate(
  matches: Match[],
  answered: { matchId: string }[],
  rater: Rater,
  now: Instant,
): Match[] {
  const answeredIds = new Set(answered.map(({ matchId }) => matchId));
  return matches
    .filter((match) => whyNotRatable(match, rater, now) === null && !answeredIds.has(match.id))
    .filter(({ meetsAt }) => now - meetsAt < RATING_PROMPT_MS)
    .sort((a, b) => b.meetsAt - a.meetsAt);
}
