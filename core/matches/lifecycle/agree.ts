import { agreedPlace, isAgreed, meansPlace } from '@/core/matches/plan';
import {
  afterAccepting,
  afterDeclining,
  afterProposingPlace,
  afterProposingTime,
  hasNewPlan,
  keptId,
  type ProposalAction,
} from '@/core/matches/proposals';
import { afterAnswering } from '@/core/matches/silence';
import type { Match, Place } from '@/core/model/match';
import { SYSTEM_SENDER, type MessageContent } from '@/core/model/message';
import type { ClockTime } from '@/core/time/types';

import { postMessage, updateMatch, type Effect } from './effects';

export function postPlanLine(matchId: string, event: 'confirmed' | 'kept', body: string): Effect {
  return postMessage({
    matchId,
    senderId: SYSTEM_SENDER,
    type: 'system',
    body,
    payload: { event },
  });
}

function changePlan(before: Match, changed: Match, { userId, now }: ProposalAction): Effect[] {
  const after = afterAnswering(changed, userId, now);
  if (!hasNewPlan(before, after)) return [updateMatch(after.id, after)];
  const line = before.state === 'confirmed' ? 'New plan confirmed' : 'Plan confirmed';
  return [
    updateMatch(after.id, { ...after, planRevision: before.planRevision + 1 }),
    postPlanLine(after.id, 'confirmed', line),
  ];
}

/** For whoever proposed the change, this withdraws it. */
export function declineProposal(match: Match, action: ProposalAction): Effect[] {
  const isRetry = [match.timeProposal.id, match.placeProposal?.id].includes(
    keptId(action.proposalId),
  );
  if (isRetry) return [];
  return [
    updateMatch(match.id, afterDeclining(match, action)),
    postPlanLine(match.id, 'kept', 'The plan stays as it was'),
  ];
}

/** Proposing what is proposed already only accepts it, and posts nothing. */
function postIfNew(
  match: Match,
  { userId, proposalId }: ProposalAction,
  content: MessageContent,
): Effect[] {
  const isNew = [match.timeProposal.id, match.placeProposal?.id].includes(proposalId);
  if (!isNew) return [];
  return [postMessage({ ...content, id: proposalId, matchId: match.id, senderId: userId })];
}

/** Proposing the agreed time, or the agreed place, declines a change that waits. */
export function proposeTime(match: Match, time: ClockTime, action: ProposalAction): Effect[] {
  const current = match.timeProposal;
  if (time === match.meetTime && !isAgreed(match, current)) {
    return declineProposal(match, { ...action, proposalId: current.id });
  }
  const after = afterProposingTime(match, time, action);
  return [
    ...postIfNew(after, action, { type: 'time', body: 'Proposed a time', payload: { time } }),
    ...changePlan(match, after, action),
  ];
}

export function proposePlace(match: Match, place: Place, action: ProposalAction): Effect[] {
  const [current, agreed] = [match.placeProposal, agreedPlace(match)];
  if (current && agreed && meansPlace(place, agreed) && !meansPlace(place, current.choice)) {
    return declineProposal(match, { ...action, proposalId: current.id });
  }
  const after = afterProposingPlace(match, place, action);
  const body = `Suggested ${place.name}`;
  return [
    ...postIfNew(after, action, { type: 'place', body, payload: { place } }),
    ...changePlan(match, after, action),
  ];
}

export function acceptProposal(match: Match, action: ProposalAction): Effect[] {
  return changePlan(match, afterAccepting(match, action), action);
}
