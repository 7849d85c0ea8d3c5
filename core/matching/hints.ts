import type { SlotSettings } from '@/core/model/slot';

/** Roughly how many people fit. An exact count would let a member watch one colleague. */
export type FitBand = 'none' | 'few' | 'several' | 'many';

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
  // These come with a change.
  | 'distance'
  | 'time'
  | 'groupSize'
  | 'target'
  | 'waiting';

/** Why a slot is still open, with the smallest change of one setting that is likely to match it. */
export type SlotExplanation = { reason: OpenReason; change: Partial<SlotSettings> | null };
