import { isUpcoming } from '@/core/model/match';
import { Refusal } from '@/core/refusal';
import { afterCancellation } from '@/core/slots/ban';
import { readOwnMatch } from '@/functions/src/matches/readOwnMatch';
import { memberTransaction } from '@/functions/src/platform/calls';
import { usersIn } from '@/functions/src/platform/collections';
import { required } from '@/functions/src/platform/documents';

import { leaveMatches } from './leaveMatches';

export const cancelMatch = memberTransaction('cancelMatch', async (tx, backend, ids) => {
  const { db, now } = backend;
  const match = await readOwnMatch(tx, db, ids);
  if (match.state === 'cancelled') return;
  if (!isUpcoming(match, now())) {
    throw new Refusal('failed-precondition', 'The time of this match has passed.');
  }

  const leaver = await tx.get(usersIn(db).doc(ids.userId));
  await leaveMatches(tx, backend, { matches: [match], leaverId: leaver.id });
  tx.update(leaver.ref, afterCancellation(required(leaver), now()));
});
