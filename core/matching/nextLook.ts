import type { Match } from '@/core/model/match';
import type { Slot } from '@/core/model/slot';
import type { Instant } from '@/core/time/types';

import type { PoolSlot } from './pool';
import { isWaitingForNew, MET_LASTS, waitEndsAt } from './rules';

export type Meeting = Pick<Match, 'memberIds' | 'meetsAt'>;

/**
 * When the clock alone next gives an unmatched slot a new chance, if ever: when its wait for someone
 * new ends, or sooner when somebody whom its owner has met counts as new again.
 */
export function nextLookAt(slot: PoolSlot, meetings: Meeting[], now: Instant): Instant | null {
  if (!isWaitingForNew(slot, now)) return null;
  const lapses = meetings
    .filter(({ memberIds }) => memberIds.includes(slot.userId))
    .map(({ meetsAt }) => meetsAt + MET_LASTS);
  return Math.min(waitEndsAt(slot), ...lapses);
}

/**
 * The `dueAt` that asks for another look. It never equals the stored one, so a look that is under
 * way sees that the slot has changed, and a slot that is due already keeps its turn.
 */
export function dueAgain({ dueAt }: Pick<Slot, 'dueAt'>, now: Instant): Instant {
  return dueAt === null ? now : Math.min(dueAt - 1, now);
}
