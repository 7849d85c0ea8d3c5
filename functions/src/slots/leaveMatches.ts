import { uniq } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { dueAgain } from '@/core/matching/nextLook';
import { isUpcoming, type Match } from '@/core/model/match';
import { reopened } from '@/core/slots/reopen';
import { postMessage } from '@/functions/src/chat/messages';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn, slotsIn, usersIn } from '@/functions/src/platform/collections';
import { dataOf, readAll } from '@/functions/src/platform/documents';
import { filterLists, readQueries } from '@/functions/src/platform/queries';

export async function readUpcomingMatches(tx: Transaction, { db, now }: Backend, userId: string) {
  const ahead = matchesIn(db)
    .where('memberIds', 'array-contains', userId)
    .where('meetsAt', '>', now())
    .orderBy('meetsAt', 'desc');
  return dataOf(await tx.get(ahead)).filter((match) => isUpcoming(match, now()));
}

function readSlotsWaitingForNew(tx: Transaction, db: Firestore, userIds: string[]) {
  const waiting = slotsIn(db).where('state', '==', 'open').where('waitsForNew', '==', true);
  const queries = filterLists(userIds).map((ids) => waiting.where('userId', 'in', ids));
  return readQueries(queries, tx);
}

/**
 * Cancels matches and gives the other members their slots back. It reads and then writes, so a
 * transaction calls it after its own reads and before its own writes.
 */
export async function leaveMatches(
  tx: Transaction,
  { db, now }: Backend,
  { matches, leaverId }: { matches: Match[]; leaverId: string },
): Promise<void> {
  const memberIds = uniq(matches.flatMap((match) => match.memberIds));
  const memberRefs = memberIds.map((id) => usersIn(db).doc(id));
  const slotRefs = matches.flatMap(({ slotIds }) => slotIds.map((id) => slotsIn(db).doc(id)));
  const [members, slots, waiting] = await Promise.all([
    readAll(tx, memberRefs),
    readAll(tx, slotRefs),
    readSlotsWaitingForNew(tx, db, memberIds),
  ]);

  for (const { id: matchId } of matches) {
    tx.update(matchesIn(db).doc(matchId), { state: 'cancelled', cancelledBy: leaverId });
    postMessage(tx, db, {
      id: 'cancelled',
      matchId,
      senderId: leaverId,
      type: 'system',
      body: 'Cancelled the match',
      payload: { event: 'cancelled' },
    });
  }
  for (const slot of slots) {
    const ref = slotsIn(db).doc(slot.id);
    const owner = members.find(({ id }) => id === slot.userId);
    if (slot.userId === leaverId) tx.update(ref, { state: 'cancelled' });
    else tx.set(ref, reopened(slot, owner, now()));
  }
  // These members may count as new to each other again.
  for (const slot of waiting) tx.update(slotsIn(db).doc(slot.id), { dueAt: dueAgain(slot, now()) });
}
