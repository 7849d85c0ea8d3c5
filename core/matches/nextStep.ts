import { stateAt, type Match } from '@/core/model/match';
import type { Instant } from '@/core/time/types';

import { agreedPlace, canChoosePlace, timesOnOffer } from './plan';
import { openProposals, type OpenProposal } from './proposalProgress';

export type NextStep =
  | 'acceptTime'
  /** The proposed time passed before everyone had accepted it. */
  | 'proposeTime'
  | 'acceptPlace'
  | 'pickPlace'
  /** The member has done their part, and somebody else has not. */
  | 'wait'
  | 'directions'
  | 'none';

export function proposalToAnswer(
  match: Match,
  userId: string,
  now: Instant,
): OpenProposal | undefined {
  return openProposals(match, now).find(({ acceptedBy }) => !acceptedBy.includes(userId));
}

/** The one thing that this member can do to move the plan on. */
export function nextStep(match: Match, userId: string, now: Instant): NextStep {
  const toAnswer = proposalToAnswer(match, userId, now);
  if (toAnswer) return toAnswer.part === 'time' ? 'acceptTime' : 'acceptPlace';
  if (stateAt(match, now) === 'confirmed')
    return agreedPlace(match)?.position ? 'directions' : 'none';
  if (!canChoosePlace(match, now)) return 'none';

  const times = timesOnOffer(match, now);
  if (match.meetTime === null && !times.includes(match.timeProposal.choice)) {
    return times.length > 0 ? 'proposeTime' : 'none';
  }
  return match.placeProposal ? 'wait' : 'pickPlace';
}
