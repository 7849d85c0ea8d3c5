import { agreedPlace, hasPassed, isAgreed, isSamePlace } from './plan';
import { isUpcoming, type Match, type Place, type Proposal } from '@/core/model/match';
import type { ClockTime, Instant } from '@/core/time/types';

/** How far a proposal has come. It has `lapsed` when time ran out before everyone accepted. */
export type ProposalProgress =
  | { status: 'open'; acceptedBy: string[] }
  | { status: 'agreed' | 'replaced' | 'lapsed' | 'cancelled' };

type Proposed<Choice> = Pick<Proposal<Choice>, 'id' | 'choice'>;

function progressOfNewest(
  match: Match,
  proposal: Proposal<unknown>,
  now: Instant,
): ProposalProgress {
  if (isAgreed(match, proposal)) return { status: 'agreed' };
  if (!isUpcoming(match, now)) return { status: 'lapsed' };
  return { status: 'open', acceptedBy: proposal.acceptedBy };
}

export function progressOfTime(
  match: Match,
  { id, choice }: Proposed<ClockTime>,
  now: Instant,
): ProposalProgress {
  if (match.state === 'cancelled') return { status: 'cancelled' };
  if (id !== match.timeProposal.id) {
    return { status: choice === match.meetTime ? 'agreed' : 'replaced' };
  }
  const progress = progressOfNewest(match, match.timeProposal, now);
  return progress.status === 'open' && hasPassed(match, choice, now)
    ? { status: 'lapsed' }
    : progress;
}

export function progressOfPlace(
  match: Match,
  { id, choice }: Proposed<Place>,
  now: Instant,
): ProposalProgress {
  if (match.state === 'cancelled') return { status: 'cancelled' };
  if (id !== match.placeProposal?.id) {
    const agreed = agreedPlace(match);
    return { status: agreed && isSamePlace(agreed, choice) ? 'agreed' : 'replaced' };
  }
  return progressOfNewest(match, match.placeProposal, now);
}

export function canAccept(progress: ProposalProgress, userId: string): boolean {
  return progress.status === 'open' && !progress.acceptedBy.includes(userId);
}
