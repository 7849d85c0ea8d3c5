import { agreedPlace, hasPassed, isAgreed, isSamePlace } from '@/core/matches/plan';
import { isUpcoming, type Match, type Place, type Proposal } from '@/core/model/match';
import type { ClockTime, Instant } from '@/core/time/types';

/** Where a proposal stands. It has `lapsed` when time ran out before everyone accepted. */
export type Standing =
  | { status: 'open'; acceptedBy: string[] }
  | { status: 'agreed' | 'replaced' | 'lapsed' | 'cancelled' };

type Proposed<Choice> = Pick<Proposal<Choice>, 'id' | 'choice'>;

function standingOfNewest(match: Match, proposal: Proposal<unknown>, now: Instant): Standing {
  if (isAgreed(match, proposal)) return { status: 'agreed' };
  if (!isUpcoming(match, now)) return { status: 'lapsed' };
  return { status: 'open', acceptedBy: proposal.acceptedBy };
}

export function standingOfTime(
  match: Match,
  { id, choice }: Proposed<ClockTime>,
  now: Instant,
): Standing {
  if (match.state === 'cancelled') return { status: 'cancelled' };
  if (id !== match.timeProposal.id) {
    return { status: choice === match.meetTime ? 'agreed' : 'replaced' };
  }
  const standing = standingOfNewest(match, match.timeProposal, now);
  return standing.status === 'open' && hasPassed(match, choice, now)
    ? { status: 'lapsed' }
    : standing;
}

export function standingOfPlace(
  match: Match,
  { id, choice }: Proposed<Place>,
  now: Instant,
): Standing {
  if (match.state === 'cancelled') return { status: 'cancelled' };
  if (id !== match.placeProposal?.id) {
    const agreed = agreedPlace(match);
    return { status: agreed && isSamePlace(agreed, choice) ? 'agreed' : 'replaced' };
  }
  return standingOfNewest(match, match.placeProposal, now);
}

export function canAccept(standing: Standing, userId: string): boolean {
  return standing.status === 'open' && !standing.acceptedBy.includes(userId);
}
