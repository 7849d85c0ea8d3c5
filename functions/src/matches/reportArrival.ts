import { arrive } from '@/core/matches/lifecycle/arrive';
import { memberCall } from '@/functions/src/platform/calls';

import { applyEffects } from './applyEffects';
import { readOwnMatch } from './readOwnMatch';

export const reportArrival = memberCall(
  'reportArrival',
  ({ db, now }, { id: userId }, { matchId, arrival }) =>
    db.runTransaction(async (tx) => {
      const match = await readOwnMatch(tx, db, { matchId, userId });
      applyEffects(tx, db, arrive(match, userId, arrival, now()));
    }),
);
