import { z } from 'zod';

import type { Position } from '@/core/geo/position';
import type { CalendarDate, ClockTime, Instant } from '@/core/time/types';

export const kindSchema = z.enum(['lunch', 'coffee']);
export type Kind = z.infer<typeof kindSchema>;

export const targetSchema = z.enum(['company', 'open']);
export type Target = z.infer<typeof targetSchema>;

export const MIN_OVERLAP_MINUTES: Record<Kind, number> = { lunch: 30, coffee: 15 };

export const RADIUS_M = { min: 200, max: 3000, initial: 500 } as const;

/** What a member chooses for a slot, apart from its date. */
export type SlotSettings = {
  kind: Kind;
  startTime: ClockTime;
  endTime: ClockTime;
  groupSize: number;
  radiusM: number;
  target: Target;
  /** Pass over people whom the member has met, until a day before the start. */
  waitsForNew: boolean;
};

/** A slot carries its owner's position, so only the owner reads it. */
export type Slot = SlotSettings &
  Position & {
    id: string;
    userId: string;
    /** Shared by the slots of one save and by their weekly renewals. */
    seriesId: string;
    date: CalendarDate;
    timeZone: string;
    startsAt: Instant;
    endsAt: Instant;
    geohash: string;
    state: 'open' | 'matched' | 'expired' | 'cancelled';
    matchId: string | null;
    /** When the matcher next needs to look at this open slot, if ever. */
    dueAt: Instant | null;
    createdAt: Instant;
  };
