import {
  afterAccepting,
  afterProposingPlace,
  afterProposingTime,
  hasNewPlan,
  type ProposalAction,
} from '@/core/matches/proposals';
import type { Match, Place } from '@/core/model/match';
import { SYSTEM_SENDER, type MessageContent } from '@/core/model/message';
import type { ClockTime } from '@/core/time/types';

import { postMessage, updateMatch, type Effect } from './effects';

function changePlan(before: Match, after: Match): Effect[] {
  const update = updateMatch(after.id, after);
  if (!hasNewPlan(before, after)) return [update];
  return [
    update,
    postMessage({
      matchId: after.id,
      senderId: SYSTEM_SENDER,
      type: 'system',
      body: before.state === 'confirmed' ? 'New plan confirmed' : 'Plan confirmed',
      payload: { event: 'confirmed' },
    }),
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

export function proposeTime(match: Match, time: ClockTime, action: ProposalAction): Effect[] {
  const after = afterProposingTime(match, time, action);
  return [
    ...postIfNew(after, action, { type: 'time', body: 'Proposed a time', payload: { time } }),
    ...changePlan(match, after),
  ];
}

export function proposePlace(match: Match, place: Place, action: ProposalAction): Effect[] {
  const after = afterProposingPlace(match, place, action);
  const body = `Suggested ${place.name}`;
  return [
    ...postIfNew(after, action, { type: 'place', body, payload: { place } }),
    ...changePlan(match, after),
  ];
}

export function acceptProposal(match: Match, action: ProposalAction): Effect[] {
  return changePlan(match, afterAccepting(match, action));
}
