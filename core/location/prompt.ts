import { distanceM, type Position } from '@/core/geo/position';
import { RADIUS_M } from '@/core/model/slot';
import { DAY } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

import type { Access, AccessProblem, LocationProblem, Miss } from './fix';
import type { OwnLocation } from './ownLocation';

/** What only the phone knows about a location that follows it. */
export type Tracking = {
  /** Where the member last knew their location to be. */
  earlier: Position | null;
  access: Access;
  /** Why the last refresh found no position, if it didn't. */
  miss: Miss | null;
  isRefreshing: boolean;
};

export type LocationPrompt =
  | { kind: 'moved'; earlier: Position; movedM: number }
  | { kind: 'stale'; days: number }
  | { kind: 'rough' }
  | { kind: 'notFound'; problem: LocationProblem }
  | { kind: 'noAccess'; problem: AccessProblem };

const FAR_M = 1000;
const MAX_AGE_MS = 7 * DAY;

/** The one thing to ask a member about their location, if there is any. */
export function promptFor(
  location: OwnLocation,
  tracking: Tracking,
  now: Instant,
): LocationPrompt | null {
  const age = now - location.locatedAt;
  const stale = age > MAX_AGE_MS ? ({ kind: 'stale', days: Math.floor(age / DAY) } as const) : null;
  if (location.source === 'manual') return location.isRough ? { kind: 'rough' } : stale;

  const { earlier, access, miss, isRefreshing } = tracking;
  // The fix that is on its way may settle the question.
  if (isRefreshing) return null;
  const movedM = earlier ? distanceM(earlier, location.position) : 0;
  if (earlier && movedM > FAR_M) return { kind: 'moved', earlier, movedM };
  if (stale) return stale;
  if (access !== 'granted') return { kind: 'noAccess', problem: access };

  // Indoors a fix is often rough, which matters only if it lies somewhere else.
  const seemsStillThere = miss?.near && distanceM(miss.near, location.position) <= RADIUS_M.min;
  return miss && !seemsStillThere ? { kind: 'notFound', problem: miss.problem } : null;
}
