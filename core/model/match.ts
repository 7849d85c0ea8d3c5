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

export const MATCH_STATES = ['proposed', 'confirmed', 'done', 'cancelled'] as const;
export type MatchState = (typeof MATCH_STATES)[number];

/** Every member reads this, so a block, an absence and a cancellation are all `memberLeft`. */
type MatchEndReason = 'finished' | 'memberLeft' | 'unanswered' | 'withdrawn';

export const ARRIVALS = ['here', 'late'] as const;

export type Arrival = (typeof ARRIVALS)[number];

export type Match = {
  id: string;
  kind: Kind;
  date: CalendarDate;
  memberIds: string[];
  slotIds: string[];
  /** By user id. Whoever has no card here is a former member. */
  cards: Record<string, MemberCard>;
  state: MatchState;
  /** Null while the match is proposed or confirmed. */
  endReason: MatchEndReason | null;
  /** The member who left. A match that Noonish has withdrawn names nobody. */
  cancelledBy: string | null;
  /** Also null for a cancellation that was stored in format 1. */
  cancelledAt: Instant | null;
  reason: { firstMeeting: boolean; sharedTags: string[] };
  timeZone: string;
  /** The time that all the slots share. */
  window: { startTime: ClockTime; endTime: ClockTime; startsAt: Instant; endsAt: Instant };
  /** Worked out from snapped positions, so it gives nobody's location away. */
  midpoint: Position;
  /** The newest proposals. An agreed plan holds until everyone accepts its replacement. */
  timeProposal: Proposal<ClockTime>;
  placeProposal: Proposal<Place> | null;
  meetTime: ClockTime | null;
  /** The agreed time, or the end of the window while none is agreed. */
  meetsAt: Instant;
  venueId: string | null;
  venueName: string | null;
  venueLat: number | null;
  venueLng: number | null;
  /** Rises with each confirmed plan, so that a calendar knows which invitation is the newest. */
  planRevision: number;
  /** For each member who has written or accepted: until when they wait for those who have not. */
  waitsUntil: Record<string, Instant>;
  /** When the members who have not answered are reminded, if that is still to come. */
  remindsAt: Instant | null;
  /** By user id. */
  arrivals: Record<string, Arrival>;
  /** When each sender last wrote, so that nobody's message hides another's unread one. */
  lastSentAt: Record<string, Instant>;
  /** The newest message, for the Matches list. */
  lastMessage: { id: string; senderId: string; body: string; sentAt: Instant } | null;
  /** Shared by the matches that one run of the matcher booked, which make one email. */
  batchId: string;
  createdAt: Instant;
};

export type Plan = Pick<Match, 'meetTime' | 'venueName'>;

export const DONE_AFTER_MS = HOUR;

/** The stored state turns `done` only at the next sweep, so this goes by the clock. */
export function stateAt(match: Match, now: Instant): MatchState {
  const isOver = match.state !== 'cancelled' && now >= match.meetsAt + DONE_AFTER_MS;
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
