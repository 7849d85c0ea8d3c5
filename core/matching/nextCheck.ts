import type { Match } from '@/core/model/match';
import type { Instant } from '@/core/time/types';

import type { PoolSlot } from './pool';
import { isResting, isWaitingForNew, RECENTLY_MET_MS } from './rules';

type Meeting = Pick<Match, 'memberIds' | 'meetsAt'>;

/**
 * When the clock alone next gives an unmatched slot a new chance, if ever: at its cut-off, or when
 * somebody whom it passes over counts as new again.
 */
export function nextCheckAt(slot: PoolSlot, matches: Meeting[], now: Instant): Instant | null {
  if (isResting(slot)) return null;
  const isWaiting = isWaitingForNew(slot, now);
  const times = isWaiting || slot.smallestGroup !== null ? [slot.cutOffAt] : [];
  if (isWaiting || slot.onlyNew) {
    const own = matches.filter(({ memberIds }) => memberIds.includes(slot.userId));
    times.push(...own.map(({ meetsAt }) => meetsAt + RECENTLY_MET_MS));
  }
  const next = Math.min(...times.filter((time) => time > now));
  return next < slot.endsAt ? next : null;
}
