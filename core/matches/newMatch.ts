import { invariant } from 'es-toolkit';

import { snappedMidpoint } from '@/core/geo/privacyGrid';
import type { Company } from '@/core/model/company';
import { OPENING_PROPOSAL_ID, type Match, type MemberCard } from '@/core/model/match';
import type { Slot } from '@/core/model/slot';
import type { User } from '@/core/model/user';
import { nameKey } from '@/core/text/tidy';
import type { Instant } from '@/core/time/types';
import { timeAt } from '@/core/time/zones';

type Booking = {
  id: string;
  batchId: string;
  seats: { slot: Slot; user: User; company: Company }[];
  window: { startsAt: Instant; endsAt: Instant };
  firstMeeting: boolean;
  now: Instant;
};

export function memberCard(user: User, company: Company): MemberCard {
  const { displayName, team, title, photoUrl, tags } = user;
  return {
    displayName,
    team,
    title,
    photoUrl,
    tags,
    companyId: company.id,
    companyName: company.name,
  };
}

export function newMatch({ id, batchId, seats, window, firstMeeting, now }: Booking): Match {
  const [first] = seats;
  invariant(first, 'A match needs members.');
  const { kind, date, timeZone } = first.slot;
  const { startsAt, endsAt } = window;
  const startTime = timeAt(startsAt, timeZone);
  const isShared = (tag: string) =>
    seats.every(({ user }) => user.tags.map(nameKey).includes(nameKey(tag)));

  return {
    id,
    kind,
    date,
    memberIds: seats.map(({ user }) => user.id),
    slotIds: seats.map(({ slot }) => slot.id),
    cards: Object.fromEntries(
      seats.map(({ user, company }) => [user.id, memberCard(user, company)]),
    ),
    state: 'proposed',
    reason: { firstMeeting, sharedTags: first.user.tags.filter(isShared) },
    timeZone,
    window: { startTime, endTime: timeAt(endsAt, timeZone), startsAt, endsAt },
    midpoint: snappedMidpoint(seats.map(({ slot }) => slot)),
    timeProposal: { id: OPENING_PROPOSAL_ID, choice: startTime, acceptedBy: [] },
    placeProposal: null,
    meetTime: null,
    meetsAt: endsAt,
    venueId: null,
    venueName: null,
    venueLat: null,
    venueLng: null,
    lastMessage: null,
    batchId,
    createdAt: now,
  };
}
