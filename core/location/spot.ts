import { distanceM, type Position } from '@/core/geo/position';
import { hasSpot, type LocationSource, type User } from '@/core/model/user';
import { MINUTE } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

export type OwnSpot = { position: Position; source: LocationSource; locatedAt: Instant };

type SpotRequest = { position: Position; isRefresh: boolean };

const REFRESH_INTERVAL = 10 * MINUTE;

/** A phone that lies on a desk wanders about this far between fixes. */
const DRIFT_M = 25;

export function spotOf(user: User): OwnSpot | null {
  if (!hasSpot(user)) return null;
  const { lat, lng, locationSource, locatedAt } = user;
  return { position: { lat, lng }, source: locationSource, locatedAt };
}

/** `triedAt` is when the phone last looked for a fix, whatever came of it. */
export function isRefreshDue(spot: OwnSpot, triedAt: Instant | null, now: Instant): boolean {
  // Either way round, so that a clock that was set back doesn't hold refreshes up.
  const isRecent = (at: Instant | null) => at !== null && Math.abs(now - at) < REFRESH_INTERVAL;
  return !isRecent(spot.locatedAt) && !isRecent(triedAt);
}

export function effectOf(request: SpotRequest, spot: OwnSpot | null): 'move' | 'confirm' | 'none' {
  // The member pinned their spot while the refresh was on its way, or on another phone.
  if (request.isRefresh && spot?.source !== 'gps') return 'none';
  if (!spot) return 'move';
  const leewayM = request.isRefresh ? DRIFT_M : 0;
  return distanceM(spot.position, request.position) > leewayM ? 'move' : 'confirm';
}
