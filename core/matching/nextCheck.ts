import type { Match } from '@/core/model/match';
import type { Instant } from '@/core/time/types';

import type { PoolSlot } from './pool';
import { isWaitingForNew, RECENTLY_MET_MS, waitEndsAt } from './rules';

export type Meeting = Pick<Match, 'memberIds' | 'meetsAt'>;

/**
 * When the clock alone next gives an unmatched slot a new chance, if ever: when its wait for someone
 * new ends, or sooner when somebody whom its owner has met counts as new again.
 */
export function nextCheckAt(slot: PoolSlot, meetings: Meeting[], now: Instant): Instant | null {
  if (!isWaitingForNew(slot, now)) return null;
  const lapses = meetings
    .filter(({ memberIds }) => memberIds.includes(slot.userId))
    .map(({ meetsAt }) => meetsAt + RECENTLY_MET_MS);
  return Math.min(waitEndsAt(slot), ...lapses);
}
