import type { SlotSettings } from '@/core/model/slot';
import type { CalendarDate } from '@/core/time/types';

/** Roughly how many people fit. An exact count would let a member watch one colleague. */
export type FitBand = 'none' | 'maybe' | 'few' | 'several' | 'many';

/** It is `maybe` where only a part of the other's grid cell is in reach. */
export type Chance = 'likely' | 'maybe';

/** `days` has the dates on which somebody who fits has an open slot. */
export type Demand = { band: FitBand; days: Partial<Record<CalendarDate, Chance>> };

export type OpenReason =
  /** The matcher has yet to check the slot as it is now. */
  | 'searching'
  /** Too little of the window is left for a meal. */
  | 'tooLate'
  /** Nobody fits, or would after a change of one setting. */
  | 'nobody'
  /** Some people fit, but not enough to fill the group. */
  | 'tooFew'
  /** People almost fit, but no single change would fill the group. */
  | 'noFit'
  /** Its week has all the matches that the member wants. */
  | 'resting'
  /** It will fit at the cut-off, when others stop waiting and groups can be smaller. */
  | 'cutOff'
  /** There are too many slots around to check them all. */
  | 'unknown'
  // These come with a change.
  | 'distance'
  | 'time'
  | 'groupSize'
  | 'target'
  | 'waiting';

/** Why a slot is still open, with the smallest change of one setting that is likely to match it. */
export type SlotExplanation = {
  reason: OpenReason;
  change: Partial<SlotSettings> | null;
  /** The nearest other date on which the same slot is likely to be matched. */
  otherDate?: CalendarDate;
};
