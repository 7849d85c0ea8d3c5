import { invariant } from 'es-toolkit';

import { snappedMidpoint } from '@/core/geo/privacyGrid';
import { memberCard } from '@/core/matches/memberCard';
import { withEarlierPlan } from '@/core/matches/regroup';
import { reminderTimeOf } from '@/core/matches/silence';
import type { Company } from '@/core/model/company';
import type { Match } from '@/core/model/match';
import { SYSTEM_SENDER } from '@/core/model/message';
import type { Slot } from '@/core/model/slot';
import type { User } from '@/core/model/user';
import { applyWeeklyLimits } from '@/core/slots/weeklyLimit';
import { nameKey } from '@/core/text/tidy';
import type { Instant } from '@/core/time/types';
import { timeAt } from '@/core/time/zones';

import { postPlanLine } from './agree';
import {
  createMatch,
  postMessage,
  updateSlot,
  updateUser,
  type Effect,
  type NewMessage,
} from './effects';
import { correctFirstMeetings, isFirstMeeting } from './firstMeetings';

type Booking = {
  id: string;
  batchId: string;
  seats: { slot: Slot; user: User; company: Company }[];
  window: { startsAt: Instant; endsAt: Instant };
  /** The matches that any two of the members share, without the cancelled ones. */
  sharedMatches: Match[];
  now: Instant;
};

export function newMatch({ id, batchId, seats, window, sharedMatches, now }: Booking): Match {
  const [first] = seats;
  invariant(first, 'A match needs members.');
  const { kind, date, timeZone } = first.slot;
  const { startsAt, endsAt } = window;
  const startTime = timeAt(startsAt, timeZone);
  const memberIds = seats.map(({ user }) => user.id);
  const isShared = (tag: string) =>
    seats.every(({ user }) => user.tags.map(nameKey).includes(nameKey(tag)));

  return {
    id,
    kind,
    date,
    memberIds,
    slotIds: seats.map(({ slot }) => slot.id),
    cards: Object.fromEntries(
      seats.map(({ user, company }) => [user.id, memberCard(user, company)]),
    ),
    state: 'proposed',
    endReason: null,
    cancelledBy: null,
    cancelledAt: null,
    reason: {
      firstMeeting: isFirstMeeting(memberIds, startsAt, sharedMatches),
      sharedTags: first.user.tags.filter(isShared),
    },
    timeZone,
    window: { startTime, endTime: timeAt(endsAt, timeZone), startsAt, endsAt },
    midpoint: snappedMidpoint(seats.map(({ slot }) => slot)),
    timeProposal: { id: 'opening-time', choice: startTime, acceptedBy: [] },
    placeProposal: null,
    meetTime: null,
    meetsAt: endsAt,
    venueId: null,
    venueName: null,
    venueLat: null,
    venueLng: null,
    planRevision: 0,
    waitsUntil: {},
    remindsAt: reminderTimeOf(date, timeZone, now),
    arrivals: {},
    lastSentAt: {},
    lastMessage: null,
    batchId,
    createdAt: now,
  };
}

export function openingMessage({ id: matchId, timeProposal }: Match): NewMessage {
  return {
    id: timeProposal.id,
    matchId,
    senderId: SYSTEM_SENDER,
    type: 'time',
    body: 'New match. Say hello!',
    payload: { time: timeProposal.choice, event: 'matched' },
  };
}

type Context = {
  /** The slots that share a weekly limit with a booked one. */
  sameWeek: Slot[];
  /** The members' cancelled matches of that date. */
  cancellations: Match[];
};

export function book(booking: Booking, { sameWeek, cancellations }: Context): Effect[] {
  const { seats, sharedMatches, now } = booking;
  const match = withEarlierPlan(newMatch(booking), cancellations, now);
  const booked = {
    state: 'matched',
    matchId: match.id,
    usesWeeklyLimit: true,
    dueAt: null,
  } as const;
  const slots = seats.map(({ slot }) => ({ ...slot, ...booked }));
  const leftOut = seats.filter(({ user }) => user.leftOutAt !== null);
  const firstSoFar = sharedMatches.filter(({ reason }) => reason.firstMeeting);

  return [
    createMatch(match),
    postMessage(openingMessage(match)),
    ...(match.state === 'confirmed'
      ? [postPlanLine(match.id, 'confirmed', 'Same time and place as before')]
      : []),
    ...applyWeeklyLimits(slots, sameWeek, now).map(updateSlot),
    ...leftOut.map(({ user }) => updateUser(user.id, { leftOutAt: null })),
    ...correctFirstMeetings(firstSoFar, [match]),
  ];
}
