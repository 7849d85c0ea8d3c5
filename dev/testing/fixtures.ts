import { randomUUID } from 'node:crypto';

import { geohashForLocation } from 'geofire-common';

import { EARTH_RADIUS_M, toDegrees, type Position } from '@/core/geo/position';
import { newMatch } from '@/core/matches/lifecycle/book';
import type { Company } from '@/core/model/company';
import type { Match } from '@/core/model/match';
import type { Slot } from '@/core/model/slot';
import { newUser, type User } from '@/core/model/user';
import { cutOffOf } from '@/core/slots/cutOff';
import { instantAt } from '@/core/time/zones';

export const HELSINKI = { lat: 60.17, lng: 24.944 };
export const HELSINKI_ZONE = 'Europe/Helsinki';

/** Where the clock of a test starts: 09:00 on a Monday in Helsinki. */
export const MONDAY = '2027-01-11';
export const MONDAY_MORNING = instantAt(MONDAY, '09:00', HELSINKI_ZONE);

export function metresNorth(metres: number, of: Position = HELSINKI): Position {
  return { lat: of.lat + toDegrees(metres / EARTH_RADIUS_M), lng: of.lng };
}

export function aCompany(fields: Partial<Company> = {}): Company {
  const id = fields.id ?? 'acme';
  return {
    id,
    emailDomain: `${id}.test`,
    name: `${id}.test`,
    verified: false,
    offices: [],
    places: [],
    closedDays: [],
    ...fields,
  };
}

/** A member who has finished set-up, in central Helsinki, on a team of their own. */
export function aUser(fields: Partial<User> = {}): User {
  const { id = randomUUID(), companyId = 'acme', createdAt = MONDAY_MORNING } = fields;
  return {
    ...newUser({ id, email: `${id}@${companyId}.test`, companyId, createdAt }),
    ...HELSINKI,
    timeZone: HELSINKI_ZONE,
    locatedAt: MONDAY_MORNING,
    displayName: 'Kim',
    team: `Team ${id.slice(0, 8)}`,
    ...fields,
  };
}

/** An open lunch for two at the owner's location, on `MONDAY` from 12:00 to 13:00. */
export function aSlot(owner: User, fields: Partial<Slot> = {}): Slot {
  const { date = MONDAY, startTime = '12:00', endTime = '13:00' } = fields;
  const lat = owner.lat ?? HELSINKI.lat;
  const lng = owner.lng ?? HELSINKI.lng;
  const timeZone = owner.timeZone ?? HELSINKI_ZONE;
  return {
    id: randomUUID(),
    userId: owner.id,
    companyId: owner.companyId,
    seriesId: randomUUID(),
    kind: 'lunch',
    date,
    startTime,
    endTime,
    timeZone,
    startsAt: instantAt(date, startTime, timeZone),
    endsAt: instantAt(date, endTime, timeZone),
    groupSize: 2,
    radiusM: 500,
    target: 'company',
    waitsForNew: false,
    onlyNew: false,
    smallestGroup: null,
    perWeek: null,
    placeId: null,
    place: null,
    isFirstDate: false,
    cutOffAt: cutOffOf(date, timeZone),
    usesWeeklyLimit: false,
    matchesLeft: null,
    hasWaitingPartner: false,
    lat,
    lng,
    geohash: geohashForLocation([lat, lng]),
    state: 'open',
    endReason: null,
    pendingEndReason: null,
    matchId: null,
    dueAt: 0,
    revision: 0,
    createdAt: MONDAY_MORNING,
    ...fields,
  };
}

/** A proposed match of these members, with their matched slots. */
export function aMatch(
  members: User[],
  slotFields: Partial<Slot> = {},
): { match: Match; slots: Slot[] } {
  const id = randomUUID();
  const booked = { groupSize: members.length, state: 'matched', matchId: id, dueAt: null } as const;
  const seats = members.map((user) => ({
    user,
    company: aCompany({ id: user.companyId }),
    slot: aSlot(user, { ...booked, ...slotFields }),
  }));
  const slots = seats.map(({ slot }) => slot);
  const match = newMatch({
    id,
    batchId: id,
    seats,
    window: {
      startsAt: Math.max(...slots.map(({ startsAt }) => startsAt)),
      endsAt: Math.min(...slots.map(({ endsAt }) => endsAt)),
    },
    sharedMatches: [],
    now: slotFields.createdAt ?? MONDAY_MORNING,
  });
  return { match, slots };
}
