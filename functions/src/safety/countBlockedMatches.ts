import { blockId } from '@/core/model/block';
import { memberCall } from '@/functions/src/platform/calls';

import { endingsIn } from './blocks';

/** How many cancellations it would count as to lift one of the caller's blocks now. */
export const countBlockedMatches = memberCall(
  'countBlockedMatches',
  async ({ db, now }, member, { blockedId }) => {
    const ending = (await endingsIn(db).doc(blockId(member.id, blockedId)).get()).data();
    return { count: ending && now() < ending.settlesAt ? ending.matchIds.length : 0 };
  },
);
