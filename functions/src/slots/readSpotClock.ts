import { tzOffset } from '@date-fns/tz';

import { siteOf } from '@/core/slots/site';
import { findPlace } from '@/functions/src/matching/findPlace';
import { memberCall, requireSetUp } from '@/functions/src/platform/calls';

export const readSpotClock = memberCall('readSpotClock', async ({ db, now }, member, input) => {
  const place = await findPlace(db, member, input.placeId);
  const { timeZone } = siteOf({ place }, requireSetUp(member));
  return { utcOffsetMinutes: tzOffset(timeZone, new Date(now())) };
});
