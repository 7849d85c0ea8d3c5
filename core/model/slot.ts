import { minBy, range } from 'es-toolkit';
import { z } from 'zod';

import type { Position } from '@/core/geo/position';
import { DAY } from '@/core/time/durations';
import { clockTimeSchema, type CalendarDate, type Instant } from '@/core/time/types';
import { minutesOfDay } from '@/core/time/wallClock';

import { idSchema } from './id';
import type { NamedSite } from './user';

export const SLOT_STATES = ['open', 'matched', 'expired', 'cancelled'] as const;

export const kindSchema = z.enum(['lunch', 'coffee']);
export type Kind = z.infer<typeof kindSchema>;

export const targetSchema = z.enum(['company', 'open']);
export type Target = z.infer<typeof targetSchema>;

export const MIN_OVERLAP_MINUTES: Record<Kind, number> = { lunch: 30, coffee: 15 };

export const RADIUS_M = { min: 200, max: 3000, initial: 500 } as const;

/** Radii come in steps, as widening metre by metre would measure a colleague's distance. */
export const RADIUS_STEPS_M = [
  ...range(RADIUS_M.min, 1000, 100),
  ...range(1000, 2000, 250),
  ...range(2000, RADIUS_M.max + 1, 500),
];

export function roundRadius(radiusM: number): number {
  return minBy(RADIUS_STEPS_M, (step) => Math.abs(step - radiusM)) ?? RADIUS_M.initial;
}

export const GROUP_SIZES = [2, 3, 4];

export const WEEKLY_LIMITS = [1, 2, 3];

/** Monday to Friday, numbered as in ISO 8601. */
export const WEEKDAYS = [1, 2, 3, 4, 5];

/** What a member chooses for a slot, apart from its date. */
export const slotSettingsSchema = z
  .object({
    kind: kindSchema,
    startTime: clockTimeSchema,
    endTime: clockTimeSchema,
    groupSize: z.literal(GROUP_SIZES),
    /** From the cut-off on, the slot also joins smaller groups down to this size. */
    smallestGroup: z.literal(GROUP_SIZES).nullable().default(null),
    radiusM: z.int().min(RADIUS_M.min).max(RADIUS_M.max).overwrite(roundRadius),
    target: targetSchema,
    /** Pass over people whom the member has met, until the cut-off. */
    waitsForNew: z.boolean(),
    /** Pass over them after the cut-off too, and on a first date. */
    onlyNew: z.boolean().default(false),
    /** The most matches that the series may have in a calendar week. */
    perWeek: z.literal(WEEKLY_LIMITS).nullable().default(null),
    /** A saved place or an office, or null for the member's own location. */
    placeId: idSchema.nullable().default(null),
  })
  .superRefine(({ kind, startTime, endTime }, context) => {
    const minutes = minutesOfDay(endTime) - minutesOfDay(startTime);
    const needed = MIN_OVERLAP_MINUTES[kind];
    if (minutes <= 0) context.addIssue('A slot has to end after it starts.');
    else if (minutes < needed) context.addIssue(`A ${kind} needs at least ${needed} minutes.`);
  });

export type SlotSettings = z.infer<typeof slotSettingsSchema>;

export type SlotEndReason =
  /** Its window passed without a match. */
  | 'unmatched'
  /** Its window passed after its week had enough matches. */
  | 'rested'
  /** Its owner cancelled its match. */
  | 'cancelled'
  /** Its owner never answered its match, and a partner looked for somebody else. */
  | 'unanswered'
  | 'deleted'
  | 'away'
  /** Its repeat was paused. */
  | 'paused'
  /** Its weekday was taken out of its repeat. */
  | 'dayRemoved'
  /** An admin closed the company or the office for that day. */
  | 'closed'
  /** A move to another time zone made it overlap another slot. */
  | 'overlap'
  /** Its owner was removed or suspended, or deleted their account. */
  | 'lostAccess';

/** A slot carries its owner's position, so only the owner reads it. */
export type Slot = SlotSettings &
  Position & {
    id: string;
    userId: string;
    companyId: string;
    /** Shared by the slots of one save and by their weekly renewals. */
    seriesId: string;
    date: CalendarDate;
    /** The first date of a post does not wait for new people, and overrides others' waiting. */
    isFirstDate: boolean;
    /** A copy of what `placeId` names, so that deleting the place leaves the slot where it is. */
    place: NamedSite | null;
    timeZone: string;
    cutOffAt: Instant;
    startsAt: Instant;
    endsAt: Instant;
    geohash: string;
    state: (typeof SLOT_STATES)[number];
    /** Null while the slot is open or matched. */
    endReason: SlotEndReason | null;
    /** If set, a matched slot ends for this reason instead of reopening. */
    pendingEndReason: SlotEndReason | null;
    /** A slot keeps the match that its owner cancelled. */
    matchId: string | null;
    /** True from a booking on, unless the match ends through no choice of the owner's. */
    usesWeeklyLimit: boolean;
    /** What `perWeek` still allows in this slot's week. At 0 the slot rests. */
    matchesLeft: number | null;
    /** Somebody who may fit is passing over the owner until the cut-off. */
    hasWaitingPartner: boolean;
    /** When the matcher next needs to check this open slot, if ever. */
    dueAt: Instant | null;
    /** Rises whenever the slot becomes due, so that a check that is under way sees the change. */
    revision: number;
    createdAt: Instant;
  };

/** "Repeat every week" for one series, whose id it has. */
export type Repeat = {
  id: string;
  userId: string;
  settings: SlotSettings;
  place: NamedSite | null;
  weekdays: number[];
  /** Coming dates that were switched off, or on which another slot was in the way. */
  skippedDates: CalendarDate[];
  /** When the repeat is next renewed, or null while it is paused. */
  renewsAt: Instant | null;
  /** When it was posted or last resumed. */
  startedAt: Instant;
};

export function isActive({ state }: Slot): boolean {
  return state === 'open' || state === 'matched';
}

/** For how long its owner still sees a slot that is over. */
export const LISTED_AFTER_END_MS = DAY;
