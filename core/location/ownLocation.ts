import { distanceM, type Position } from '@/core/geo/position';
import { hasLocation, type LocationSource, type User } from '@/core/model/user';
import { MINUTE } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

export type OwnLocation = {
  position: Position;
  source: LocationSource;
  locatedAt: Instant;
  isRough: boolean;
};

type LocationRequest = { position: Position; isRefresh: boolean };

const REFRESH_INTERVAL_MS = 10 * MINUTE;

/** A phone that lies on a desk wanders about this far between fixes. */
const DRIFT_M = 25;

export function locationOf(user: User): OwnLocation | null {
  if (!hasLocation(user)) return null;
  const { lat, lng, locationSource, locatedAt, isLocationRough } = user;
  return { position: { lat, lng }, source: locationSource, locatedAt, isRough: isLocationRough };
}

/** `triedAt` is when the phone last looked for a fix, whatever came of it. */
export function isRefreshDue(
  location: OwnLocation,
  triedAt: Instant | null,
  now: Instant,
): boolean {
  // Either way round, so that a clock that was set back doesn't hold refreshes up.
  const isRecent = (at: Instant | null) => at !== null && Math.abs(now - at) < REFRESH_INTERVAL_MS;
  return !isRecent(location.locatedAt) && !isRecent(triedAt);
}

export function effectOf(
  request: LocationRequest,
  location: OwnLocation | null,
): 'move' | 'confirm' | 'none' {
  // The member pinned their location while the refresh was on its way, or on another phone.
  if (request.isRefresh && location?.source !== 'gps') return 'none';
  if (!location) return 'move';
  const leewayM = request.isRefresh ? DRIFT_M : 0;
  return distanceM(location.position, request.position) > leewayM ? 'move' : 'confirm';
}
