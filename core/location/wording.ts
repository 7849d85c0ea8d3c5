import { formatDistanceStrict } from 'date-fns';

import type { LocationSource } from '@/core/model/user';
import { MINUTE } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

import type { LocationProblem } from './fix';
import type { OwnLocation } from './ownLocation';

export const SOURCE_NAMES: Record<LocationSource, string> = {
  manual: 'Pinned',
  gps: 'Follows your phone',
};

export const PROBLEM_MESSAGES: Record<LocationProblem, string> = {
  denied: 'Noonish isn’t allowed to use your location.',
  blocked: 'Location is off for Noonish in your phone’s settings.',
  servicesOff: 'Location services are off on this phone.',
  approximate: 'Precise location is off for Noonish.',
  noFix: 'Your phone couldn’t find where it is.',
  poorFix: 'Your phone only knows roughly where it is.',
};

/** As "Confirmed 3 days ago" or "Updated just now". */
export function describeAge({ source, locatedAt }: OwnLocation, now: Instant): string {
  const verb = source === 'gps' ? 'Updated' : 'Confirmed';
  if (now - locatedAt < MINUTE) return `${verb} just now`;
  return `${verb} ${formatDistanceStrict(locatedAt, now, { roundingMethod: 'floor' })} ago`;
}
