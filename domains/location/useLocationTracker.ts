import { z } from 'zod';

import { positionSchema } from '@/core/geo/position';
import { perAccount } from '@/domains/session/account';
import { call } from '@/services/firebase/requests';

import { createLocationTracker } from './locationTracker';

const pinSchema = z.object({
  position: positionSchema,
  source: z.enum(['gps', 'manual']),
  isRough: z.boolean().optional(),
});

export const useLocationTracker = perAccount(({ storage }, { firebase, locator, now }) =>
  createLocationTracker({
    locator,
    now,
    setSpot: (input) => call(firebase, 'setSpot', input),
    savedEarlier: storage.value('earlierSpot', positionSchema.nullable()),
    savedPin: storage.value('pinBeforeFollowing', pinSchema),
  }),
);
