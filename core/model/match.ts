import type { Position } from '@/core/geo/position';
import { HOUR } from '@/core/time/durations';
import type { CalendarDate, ClockTime, Instant } from '@/core/time/types';

import type { Kind } from './slot';
import type { Person, Profile } from './user';

/** All that the members of a match see of each other. */
export type MemberCard = Profile & { companyId: string; companyName: string };

/** A venue, or a place typed as free text, which has neither id nor position. */
export type Place = { venueId: string | null; name: string; position: Position | null };

export type Proposal<Choice> = {
  /** Also the id of the message that shows it. */
  id: string;
  choice: Choice;
  acceptedBy: string[];
};

/** The time that a new chat opens with. */
export const OPENING_PROPOSAL_ID = 'opening-time';

export type MatchState = 'proposed' | 'confirmed' | 'done' | 'cancelled';

export type Match = {
  id: string;
  kind: Kind;
  date: CalendarDate;
  memberIds: string[];
  slotIds: string[];
  /** By user id. Whoever has no card here is a former member. */
  cards: Record<string, MemberCard>;
  state: MatchState;
  /** Whose leaving ended the match. Everybody else is told. */
  cancelledBy?: string;
  reason: { firstMeeting: boolean; sharedTags: string[] };
  timeZone: string;
  /** The time that all the slots share. */
  window: { startTime: ClockTime; endTime: ClockTime; startsAt: Instant; endsAt: Instant };
  /** Worked out from snapped positions, so it gives nobody's spot away. */
  midpoint: Position;
  /** The newest proposals. An agreed plan stands until everyone accepts its replacement. */
  timeProposal: Proposal<ClockTime>;
  placeProposal: Proposal<Place> | null;
  meetTime: ClockTime | null;
  /** The agreed time, or the end of the window while none is agreed. */
  meetsAt: Instant;
  venueId: string | null;
  venueName: string | null;
  venueLat: number | null;
  venueLng: number | null;
  /** The newest message, for the Matches list. */
  lastMessage: { id: string; senderId: string; body: string; sentAt: Instant } | null;
  /** Shared by the matches that one run of the matcher booked, which make one email. */
  batchId: string;
  createdAt: Instant;
};

export const DONE_AFTER = HOUR;

/** The state by the clock, which the stored one trails until the next sweep. */
export function stateAt(match: Match, now: Instant): MatchState {
  const isOver = match.state !== 'cancelled' && now >= match.meetsAt + DONE_AFTER;
  return isOver ? 'done' : match.state;
}

/** Whether the meal is still ahead, so that its plan can be changed or cancelled. */
export function isUpcoming(match: Match, now: Instant): boolean {
  return match.state !== 'cancelled' && now < match.meetsAt;
}

export const FORMER_MEMBER = 'Former member';

export function personIn(match: Match, userId: string): Person {
  const { displayName = FORMER_MEMBER, photoUrl = null } = match.cards[userId] ?? {};
  return { id: userId, displayName, photoUrl };
}

export function partnersOf(match: Match, userId: string): Person[] {
  return match.memberIds.filter((id) => id !== userId).map((id) => personIn(match, id));
}
