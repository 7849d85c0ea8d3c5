import { invariant } from 'es-toolkit';
import { find as findTimeZones } from 'geo-tz';

import type { Position } from '@/core/geo/position';

export function timeZoneAt({ lat, lng }: Position): string {
  const [timeZone] = findTimeZones(lat, lng);
  invariant(timeZone, 'A position has no time zone.');
  return timeZone;
}
