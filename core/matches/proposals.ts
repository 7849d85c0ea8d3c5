import { union } from 'es-toolkit';

import { isUpcoming, type Match, type Place, type Proposal } from '@/core/model/match';
import { Refusal } from '@/core/refusal';
import type { ClockTime, Instant } from '@/core/time/types';

import {
  agreedPlace,
  canChoosePlace,
  hasPassed,
  instantIn,
  isAgreed,
  meansPlace,
  timesOnOffer,
} from './plan';

/** Who proposes or accepts which proposal, and when. */
export type ProposalAction = { userId: string; proposalId: string; now: Instant };

const REPLACED = 'A newer proposal has replaced this one.';

function requireChangeable(match: Match, part: 'time' | 'place', now: Instant): void {
  if (match.state === 'cancelled') {
    throw new Refusal('failed-precondition', 'This match has been cancelled.');
  }
  const isChangeable = part === 'time' ? isUpcoming(match, now) : canChoosePlace(match, now);
  if (!isChangeable) {
    throw new Refusal('failed-precondition', 'It’s too late to change this plan.');
  }
}

function requireOnOffer(match: Match, time: ClockTime, now: Instant): void {
  if (hasPassed(match, time, now)) {
    throw new Refusal('failed-precondition', 'That time has passed. Propose a later one.');
  }
  if (!timesOnOffer(match, now).includes(time)) {
    throw new Refusal('invalid-argument', 'Choose a time when everyone is free.');
  }
}

function acceptedAlsoBy<Choice>(userId: string, proposal: Proposal<Choice>): Proposal<Choice> {
  return { ...proposal, acceptedBy: union(proposal.acceptedBy, [userId]) };
}

function newProposal<Choice>(
  choice: Choice,
  { proposalId, userId }: ProposalAction,
): Proposal<Choice> {
  return { id: proposalId, choice, acceptedBy: [userId] };
}

function confirmedIfComplete(match: Match): Match {
  const isComplete = match.meetTime !== null && match.venueName !== null;
  return isComplete ? { ...match, state: 'confirmed' } : match;
}

function withTimeProposal(match: Match, timeProposal: Proposal<ClockTime>): Match {
  if (!isAgreed(match, timeProposal)) return { ...match, timeProposal };
  const meetTime = timeProposal.choice;
  const meetsAt = instantIn(match, meetTime);
  return confirmedIfComplete({ ...match, timeProposal, meetTime, meetsAt });
}

function withPlaceProposal(match: Match, placeProposal: Proposal<Place>): Match {
  if (!isAgreed(match, placeProposal)) return { ...match, placeProposal };
  const { venueId, name, position } = placeProposal.choice;
  return confirmedIfComplete({
    ...match,
    placeProposal,
    venueId,
    venueName: name,
    venueLat: position?.lat ?? null,
    venueLng: position?.lng ?? null,
  });
}

/** Proposing what is proposed already accepts it, so two people who want the same agree. */
export function afterProposingTime(match: Match, time: ClockTime, action: ProposalAction): Match {
  requireChangeable(match, 'time', action.now);
  requireOnOffer(match, time, action.now);
  const current = match.timeProposal;
  return withTimeProposal(
    match,
    current.choice === time ? acceptedAlsoBy(action.userId, current) : newProposal(time, action),
  );
}

export function afterProposingPlace(match: Match, place: Place, action: ProposalAction): Match {
  requireChangeable(match, 'place', action.now);
  const current = match.placeProposal;
  const isCurrent = current && meansPlace(place, current.choice);
  return withPlaceProposal(
    match,
    isCurrent ? acceptedAlsoBy(action.userId, current) : newProposal(place, action),
  );
}

export function afterAccepting(match: Match, { userId, proposalId, now }: ProposalAction): Match {
  const { timeProposal, placeProposal } = match;
  requireChangeable(match, proposalId === timeProposal.id ? 'time' : 'place', now);
  if (proposalId === timeProposal.id) {
    requireOnOffer(match, timeProposal.choice, now);
    return withTimeProposal(match, acceptedAlsoBy(userId, timeProposal));
  }
  if (proposalId === placeProposal?.id) {
    return withPlaceProposal(match, acceptedAlsoBy(userId, placeProposal));
  }
  throw new Refusal('failed-precondition', REPLACED);
}

/** The id of the proposal that takes the place of a declined one. No phone can pick such an id. */
export function keptId(declinedId: string): string {
  return `kept_${declinedId}`;
}

/** Drops a change to an agreed time or place, so that the agreed one is the proposal again. */
export function afterDeclining(match: Match, { proposalId, now }: ProposalAction): Match {
  requireChangeable(match, 'time', now);
  const { timeProposal, placeProposal, meetTime } = match;
  const change = [timeProposal, placeProposal].find((proposal) => proposal?.id === proposalId);
  if (!change) throw new Refusal('failed-precondition', REPLACED);
  if (isAgreed(match, change)) {
    throw new Refusal('failed-precondition', 'Everyone has accepted this already.');
  }

  const kept = { id: keptId(proposalId), acceptedBy: match.memberIds };
  const place = agreedPlace(match);
  if (change === timeProposal && meetTime)
    return { ...match, timeProposal: { ...kept, choice: meetTime } };
  if (change === placeProposal && place)
    return { ...match, placeProposal: { ...kept, choice: place } };
  throw new Refusal(
    'failed-precondition',
    'Nothing is agreed yet. Propose something else instead.',
  );
}

/** Whether an action confirmed the plan, or replaced a part of a confirmed one. */
export function hasNewPlan(before: Match, after: Match): boolean {
  const parts = ['meetTime', 'venueId', 'venueName'] as const;
  return after.state === 'confirmed' && parts.some((part) => before[part] !== after[part]);
}
