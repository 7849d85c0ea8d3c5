import { canBeMatched, type User } from '@/core/model/user';
import { onWrite } from '@/functions/src/platform/feature';

import { markOpenSlotsDue } from './markDue';

const MATCHED_ON = ['lat', 'lng', 'timeZone', 'team', 'companyId'] as const;

export const slotsFollowMember = onWrite<User>(
  'users/{userId}',
  async (backend, { before, after }) => {
    if (!before || !after) return;
    const hasChanged = MATCHED_ON.some((field) => before[field] !== after[field]);
    if (hasChanged || canBeMatched(before) !== canBeMatched(after)) {
      await markOpenSlotsDue(backend, after.id);
    }
  },
);
