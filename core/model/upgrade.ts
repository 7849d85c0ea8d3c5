import { estimateCutOff } from '@/core/slots/cutOff';

// Documents of an earlier format are upgraded as they are read, on the server and on the phone.

import type { Company } from './company';
import type { Match } from './match';
import { SYSTEM_SENDER, type Message } from './message';
import type { Repeat, Slot } from './slot';
import type { User } from './user';
import type { Venue } from './venue';

/** A document that lacks these fields if it was stored in format 1. */
type Stored<Doc, Added extends keyof Doc> = Omit<Doc, Added> & Partial<Pick<Doc, Added>>;

export function upgradeUser(
  user: Stored<
    User,
    | 'diet'
    | 'isLocationRough'
    | 'absences'
    | 'savedPlaces'
    | 'avoidedAddresses'
    | 'emailState'
    | 'confirmEmailBy'
    | 'profileLockedUntil'
  >,
): User {
  return {
    absences: user.away ? [user.away] : [],
    savedPlaces: [],
    diet: null,
    isLocationRough: false,
    avoidedAddresses: [],
    emailState: 'confirmed',
    confirmEmailBy: null,
    profileLockedUntil: null,
    ...user,
  };
}

export function upgradeCompany(company: Stored<Company, 'places' | 'closedDays'>): Company {
  return { places: [], closedDays: [], ...company };
}

const ADDED_SETTINGS = { smallestGroup: null, onlyNew: false, perWeek: null, placeId: null };

const ADDED_SLOT_FIELDS = {
  ...ADDED_SETTINGS,
  isFirstDate: false,
  place: null,
  pendingEndReason: null,
  matchesLeft: null,
  hasWaitingPartner: false,
  revision: 0,
};

type AddedToSlot = keyof typeof ADDED_SLOT_FIELDS | 'endReason' | 'cutOffAt' | 'usesWeeklyLimit';

export function upgradeRepeat(repeat: Stored<Repeat, 'place'>): Repeat {
  return { place: null, ...repeat, settings: { ...ADDED_SETTINGS, ...repeat.settings } };
}

export function upgradeSlot(slot: Stored<Slot, AddedToSlot>): Slot {
  const endReasons = {
    open: null,
    matched: null,
    expired: 'unmatched',
    cancelled: slot.matchId ? 'cancelled' : 'deleted',
  } as const;
  return {
    ...ADDED_SLOT_FIELDS,
    endReason: endReasons[slot.state],
    usesWeeklyLimit: slot.matchId !== null,
    ...slot,
    cutOffAt: slot.cutOffAt ?? estimateCutOff(slot),
  };
}

export function upgradeMatch(
  match: Stored<
    Match,
    | 'endReason'
    | 'cancelledBy'
    | 'cancelledAt'
    | 'planRevision'
    | 'waitsUntil'
    | 'remindsAt'
    | 'arrivals'
    | 'lastSentAt'
  >,
): Match {
  const endReasons = {
    proposed: null,
    confirmed: null,
    done: 'finished',
    cancelled: 'memberLeft',
  } as const;
  const { lastMessage, memberIds, createdAt } = match;
  return {
    endReason: endReasons[match.state],
    cancelledBy: null,
    cancelledAt: null,
    planRevision: 0,
    // It doesn't say who has written, so nobody is taken for silent.
    waitsUntil: Object.fromEntries(memberIds.map((id) => [id, createdAt])),
    remindsAt: null,
    arrivals: {},
    lastSentAt: lastMessage ? { [lastMessage.senderId]: lastMessage.sentAt } : {},
    ...match,
  };
}

export function upgradeMessage<Time>(message: Message<Time>): Message<Time> {
  const isOpening = message.type === 'time' && message.senderId === SYSTEM_SENDER;
  return isOpening ? { ...message, payload: { ...message.payload, event: 'matched' } } : message;
}

export function upgradeVenue(
  venue: Stored<Venue, 'diets' | 'hours' | 'address' | 'website' | 'dataDate'>,
): Venue {
  return { diets: [], hours: null, address: null, website: null, dataDate: null, ...venue };
}
