import type { LocationSource } from '@/core/model/user';

import type { LocationProblem } from './fix';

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
