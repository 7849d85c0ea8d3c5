import { perAccount } from '@/domains/session/account';
import { call } from '@/services/firebase/requests';

import { createLocationTracker } from './locationTracker';

export const useLocationTracker = perAccount(({ storage }, { firebase, locator, now }) =>
  createLocationTracker({
    locator,
    now,
    setSpot: (input) => call(firebase, 'setSpot', input),
    savedEarlier: storage.value('earlierSpot'),
    savedPin: storage.value('pinBeforeFollowing'),
  }),
);
