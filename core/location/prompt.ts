import { distanceM, type Position } from '@/core/geo/position';
import { DAY } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

import type { Access, AccessProblem } from './fix';
import type { OwnSpot } from './spot';

/** What only the phone knows about a spot that follows it. */
export type Tracking = {
  /** Where the member last knew their spot to be. */
  earlier: Position | null;
  access: Access;
  isRefreshing: boolean;
};

export type SpotPrompt =
  | { kind: 'moved'; earlier: Position; movedM: number }
  | { kind: 'stale'; days: number }
  | { kind: 'noAccess'; problem: AccessProblem };

const FAR_M = 1000;
const FRESH_FOR = 7 * DAY;

/** The one thing to ask a member about their spot, if there is any. */
export function promptFor(spot: OwnSpot, tracking: Tracking, now: Instant): SpotPrompt | null {
  const age = now - spot.locatedAt;
  const stale = age > FRESH_FOR ? ({ kind: 'stale', days: Math.floor(age / DAY) } as const) : null;
  if (spot.source === 'manual') return stale;

  const { earlier, access, isRefreshing } = tracking;
  // The fix that is on its way may settle the question.
  if (isRefreshing) return null;
  const movedM = earlier ? distanceM(earlier, spot.position) : 0;
  if (earlier && movedM > FAR_M) return { kind: 'moved', earlier, movedM };
  if (stale) return stale;
  return access === 'granted' ? null : { kind: 'noAccess', problem: access };
}
