import { isUpcoming, type Match, type Place, type Proposal } from '@/core/model/match';
import type { ClockTime, Instant } from '@/core/time/types';

import { agreedPlace, canChoosePlace, hasPassed, isSamePlace } from './plan';

/** How far a proposal has come. It has `lapsed` when time ran out before everyone accepted. */
export type ProposalProgress =
  | { status: 'open'; acceptedBy: string[] }
  | { status: 'agreed' | 'replaced' | 'lapsed' | 'cancelled' };

type Proposed<Choice> = Pick<Proposal<Choice>, 'id' | 'choice'>;

export function progressOfTime(
  match: Match,
  { id, choice }: Proposed<ClockTime>,
  now: Instant,
): ProposalProgress {
  if (match.state === 'cancelled') return { status: 'cancelled' };
  if (choice === match.meetTime) return { status: 'agreed' };
  if (id !== match.timeProposal.id) return { status: 'replaced' };
  if (!isUpcoming(match, now) || hasPassed(match, choice, now)) return { status: 'lapsed' };
  return { status: 'open', acceptedBy: match.timeProposal.acceptedBy };
}

export function progressOfPlace(
  match: Match,
  { id, choice }: Proposed<Place>,
  now: Instant,
): ProposalProgress {
  const agreed = agreedPlace(match);
  if (match.state === 'cancelled') return { status: 'cancelled' };
  if (agreed && isSamePlace(agreed, choice)) return { status: 'agreed' };
  if (id !== match.placeProposal?.id) return { status: 'replaced' };
  if (!canChoosePlace(match, now)) return { status: 'lapsed' };
  return { status: 'open', acceptedBy: match.placeProposal.acceptedBy };
}

/** A time or a place's name that waits to be accepted. It is a change if another is `agreed`. */
export type OpenProposal = Proposal<string> & { part: 'time' | 'place'; agreed: string | null };

/** The time comes before the place. */
export function openProposals(match: Match, now: Instant): OpenProposal[] {
  const { timeProposal: time, placeProposal: place } = match;
  const open: OpenProposal[] = [];
  if (progressOfTime(match, time, now).status === 'open') {
    open.push({ ...time, part: 'time', agreed: match.meetTime });
  }
  if (place && progressOfPlace(match, place, now).status === 'open') {
    open.push({ ...place, choice: place.choice.name, part: 'place', agreed: match.venueName });
  }
  return open;
}
