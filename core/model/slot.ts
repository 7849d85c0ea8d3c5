import { z } from 'zod';

import type { Position } from '@/core/geo/position';
import { DAY } from '@/core/time/durations';
import { clockTimeSchema, type CalendarDate, type Instant } from '@/core/time/types';
import { minutesOfDay } from '@/core/time/wallClock';

export const kindSchema = z.enum(['lunch', 'coffee']);
export type Kind = z.infer<typeof kindSchema>;

export const targetSchema = z.enum(['company', 'open']);
export type Target = z.infer<typeof targetSchema>;

export const MIN_OVERLAP_MINUTES: Record<Kind, number> = { lunch: 30, coffee: 15 };

export const RADIUS_M = { min: 200, max: 3000, initial: 500 } as const;

export const GROUP_SIZES = [2, 3, 4];

/** Monday to Friday, numbered as in ISO 8601. */
export const WEEKDAYS = [1, 2, 3, 4, 5];

/** What a member chooses for a slot, apart from its date. */
export const slotSettingsSchema = z
  .object({
    kind: kindSchema,
    startTime: clockTimeSchema,
    endTime: clockTimeSchema,
    groupSize: z.literal(GROUP_SIZES),
    radiusM: z.int().min(RADIUS_M.min).max(RADIUS_M.max),
    target: targetSchema,
    /** Pass over people whom the member has met, until a day before the start. */
    waitsForNew: z.boolean(),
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
  /** Its owner cancelled its match. */
  | 'cancelled'
  | 'deleted'
  | 'away'
  /** Its repeat was paused. */
  | 'paused'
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
    timeZone: string;
    startsAt: Instant;
    endsAt: Instant;
    geohash: string;
    state: 'open' | 'matched' | 'expired' | 'cancelled';
    /** Null while the slot is open or matched. */
    endReason: SlotEndReason | null;
    /** If set, a matched slot ends for this reason instead of reopening. */
    pendingEndReason: SlotEndReason | null;
    /** A slot keeps the match that its owner cancelled. */
    matchId: string | null;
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
  weekdays: number[];
  /** Coming dates that were left out because another slot was in the way. */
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
