import { tzOffset } from '@date-fns/tz';

import { memberCall } from '@/functions/src/platform/calls';

import { requireSpot } from './ownSlots';

export const readSpotClock = memberCall('readSpotClock', ({ now }, member) =>
  Promise.resolve({ utcOffsetMinutes: tzOffset(requireSpot(member).timeZone, new Date(now())) }),
);
