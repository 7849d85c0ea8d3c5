import { isUpcoming } from '@/core/model/match';
import { DELETED } from '@/core/model/slot';
import { Refusal } from '@/core/refusal';
import { afterCancellation } from '@/core/slots/ban';
import { readOwnMatch } from '@/functions/src/matches/readOwnMatch';
import type { Backend } from '@/functions/src/platform/backend';
import { memberCall } from '@/functions/src/platform/calls';
import { slotsIn, usersIn } from '@/functions/src/platform/collections';

import { leaveMatches, readUpcomingMatches } from './leaveMatches';
import { readOpenSlots, readRepeats, repeatsIn } from './ownSlots';

type Ending = {
  matchId: string;
  leaverId: string;
  /** Whether it counts towards the leaver's ban. */
  counts: boolean;
};

/** Cancels a match that is still ahead. One that is cancelled already stays as it is. */
export function endMatch(
  backend: Backend,
  { matchId, leaverId, counts }: Ending,
): Promise<'cancelled' | 'tooLate'> {
  const { db, now } = backend;

  return db.runTransaction(async (tx) => {
    const match = await readOwnMatch(tx, db, { matchId, userId: leaverId });
    if (match.state === 'cancelled') return 'cancelled';
    if (!isUpcoming(match, now())) return 'tooLate';

    const leaverRef = usersIn(db).doc(leaverId);
    const leaver = (await tx.get(leaverRef)).data();
    await leaveMatches(tx, backend, { matches: [match], leaverId });
    if (counts && leaver) tx.update(leaverRef, afterCancellation(leaver, now()));
    return 'cancelled';
  });
}

export const cancelMatch = memberCall('cancelMatch', async (backend, member, { matchId }) => {
  const outcome = await endMatch(backend, { matchId, leaverId: member.id, counts: true });
  if (outcome === 'tooLate') {
    throw new Refusal('failed-precondition', 'The time of this match has passed.');
  }
});

/** Ends all the upcoming matches, open slots and repeats of a member. It counts against nobody. */
export function withdrawMember(backend: Backend, userId: string): Promise<void> {
  const { db } = backend;

  return db.runTransaction(async (tx) => {
    const [matches, slots, repeats] = await Promise.all([
      readUpcomingMatches(tx, backend, userId),
      readOpenSlots(tx, db, userId),
      readRepeats(tx, db, userId),
    ]);
    await leaveMatches(tx, backend, { matches, leaverId: userId });
    for (const { id } of slots) tx.update(slotsIn(db).doc(id), DELETED);
    for (const { id } of repeats) tx.delete(repeatsIn(db).doc(id));
  });
}
