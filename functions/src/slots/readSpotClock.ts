import { tzOffset } from '@date-fns/tz';

import { memberCall, requireSetUp } from '@/functions/src/platform/calls';

export const readSpotClock = memberCall('readSpotClock', ({ now }, member) =>
  Promise.resolve({ utcOffsetMinutes: tzOffset(requireSetUp(member).timeZone, new Date(now())) }),
);
