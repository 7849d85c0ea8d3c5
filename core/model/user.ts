import type { Position } from '@/core/geo/position';
import { emailConfirmedAt } from '@/core/signIn/confirmation';
import { isVisible } from '@/core/text/tidy';
import type { CalendarDate, Instant } from '@/core/time/types';

import type { Diet } from './diet';
import { RADIUS_M, type Target } from './slot';

export type Profile = {
  /** Empty until the member has set up their profile. */
  displayName: string;
  team: string;
  title: string | null;
  /** The path of the photo's own document, as `photos/{id}`. */
  photoUrl: string | null;
  tags: string[];
};

/** Enough of somebody to draw their avatar and name. */
export type Person = Pick<User, 'id' | 'displayName' | 'photoUrl'>;

export type NotificationToggles = {
  /** New matches. */
  matches: boolean;
  messages: boolean;
  /** Confirmed and cancelled plans. */
  plans: boolean;
  reminders: boolean;
  ratings: boolean;
  /** Whether matches and plans also go out by email. */
  email: boolean;
};

export type Preferences = {
  defaultRadiusM: number;
  defaultTarget: Target;
  notifications: NotificationToggles;
  /** Orders the places that are suggested to this member, and does nothing else. */
  diet: Diet | null;
  sharesDiagnostics: boolean;
  pushToken: string | null;
};

export type LocationSource = 'gps' | 'manual';

export type Site = Position & { timeZone: string };

/** A saved place or an office, as a slot can be at one. */
export type NamedSite = Site & { id: string; name: string };

/** Days on which a member wants no slots, the first and the last included. */
export type Absence = { from: CalendarDate; to: CalendarDate };

export type MemberLocation = Site & {
  /** When the location was last measured, pinned or confirmed. */
  locatedAt: Instant;
};

/** The owner writes the profile and the preferences. Only the server writes the rest. */
export type User = Profile &
  Preferences & {
    id: string;
    authId: string;
    email: string;
    companyId: string;
    isAdmin: boolean;
    /** Any status but `active` locks the member out, whatever token they still hold. */
    status: 'active' | 'removed' | 'suspended' | 'deleting';
    /** When an admin removed them. It stays through a suspension, so neither lifts the other. */
    removedAt: Instant | null;
    /** Whoever has left their employer can't confirm their email, and so lapses. */
    emailState: 'confirmed' | 'reminded' | 'lapsed';
    /** Null for a member of format 1, until the sweep gives them their first date. */
    confirmEmailBy: Instant | null;
    /** Set after too many changes of the profile in a day. */
    profileLockedUntil: Instant | null;
    lat: number | null;
    lng: number | null;
    timeZone: string | null;
    locatedAt: Instant | null;
    locationSource: LocationSource;
    /** Whether the member could only pick a town, and not their building. */
    isLocationRough: boolean;
    /** When the member cancelled matches lately, oldest first. */
    cancellations: Instant[];
    bannedUntil: Instant | null;
    /** The one absence of format 1. Version 1.0 of the app needs the field to exist. */
    away: Absence | null;
    absences: Absence[];
    savedPlaces: NamedSite[];
    /** The work addresses that the member is never matched with. */
    avoidedAddresses: string[];
    /** When a slot of theirs last expired, unless they have been matched since. */
    leftOutAt: Instant | null;
    createdAt: Instant;
  };

export function hasLocation(user: User): user is User & MemberLocation {
  return user.lat !== null;
}

export function hasProfile({ displayName, team }: Profile): boolean {
  return isVisible(displayName) && isVisible(team);
}

export function hasLapsed({ emailState }: User): boolean {
  return emailState === 'lapsed';
}

/** A lapsed member keeps their slots and repeats, for when they have confirmed their email. */
export function canHaveSlots(user: User | undefined): user is User & MemberLocation {
  return user?.status === 'active' && hasProfile(user) && hasLocation(user);
}

export function canBeMatched(user: User | undefined): user is User & MemberLocation {
  return canHaveSlots(user) && !hasLapsed(user);
}

export function newUser(identity: Pick<User, 'id' | 'email' | 'companyId' | 'createdAt'>): User {
  return {
    ...identity,
    authId: identity.id,
    displayName: '',
    team: '',
    title: null,
    photoUrl: null,
    tags: [],
    defaultRadiusM: RADIUS_M.initial,
    defaultTarget: 'company',
    notifications: {
      matches: true,
      messages: true,
      plans: true,
      reminders: true,
      ratings: true,
      email: true,
    },
    diet: null,
    sharesDiagnostics: true,
    pushToken: null,
    isAdmin: false,
    status: 'active',
    removedAt: null,
    ...emailConfirmedAt(identity.createdAt),
    lat: null,
    lng: null,
    timeZone: null,
    locatedAt: null,
    locationSource: 'manual',
    isLocationRough: false,
    cancellations: [],
    bannedUntil: null,
    profileLockedUntil: null,
    away: null,
    absences: [],
    savedPlaces: [],
    avoidedAddresses: [],
    leftOutAt: null,
  };
}
