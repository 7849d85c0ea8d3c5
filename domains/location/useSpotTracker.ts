import { perAccount } from '@/domains/session/account';
import { call } from '@/services/firebase/requests';

import { createSpotTracker } from './spotTracker';

export const useSpotTracker = perAccount(({ storage }, { firebase, locator, now }) =>
  createSpotTracker({
    locator,
    now,
    setSpot: (input) => call(firebase, 'setSpot', input),
    savedEarlier: storage.value('earlierSpot'),
  }),
);
