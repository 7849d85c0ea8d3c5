import { isUpcoming, stateAt, type Match } from '@/core/model/match';
import type { Instant } from '@/core/time/types';

import { agreedPlace, timesOnOffer } from './plan';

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

/** The one thing that this member can do to move the plan on. */
export function nextStep(match: Match, userId: string, now: Instant): NextStep {
  const { timeProposal, placeProposal, meetTime } = match;

  if (isUpcoming(match, now)) {
    const times = timesOnOffer(match, now);
    const isTimeOpen = times.includes(timeProposal.choice);
    if (isTimeOpen && !timeProposal.acceptedBy.includes(userId)) return 'acceptTime';
    if (!isTimeOpen && meetTime === null) return times.length > 0 ? 'proposeTime' : 'none';
    if (!placeProposal) return 'pickPlace';
    if (!placeProposal.acceptedBy.includes(userId)) return 'acceptPlace';
    if (match.state === 'proposed') return 'wait';
  }
  const hasWayToGo = stateAt(match, now) === 'confirmed' && agreedPlace(match)?.position;
  return hasWayToGo ? 'directions' : 'none';
}
