import type { Timestamp } from 'firebase-admin/firestore';

import { BLOCK_SETTLES_AFTER, blockId, type Block } from '@/core/model/block';
import type { User } from '@/core/model/user';
import { afterCancellation } from '@/core/slots/ban';
import { formerMembersIn } from '@/functions/src/account/formerMembers';
import type { Backend } from '@/functions/src/platform/backend';
import { blocksIn, usersIn } from '@/functions/src/platform/collections';
import { expiringAt } from '@/functions/src/platform/documents';
import { onWrite } from '@/functions/src/platform/feature';
import { leaveMatches, readUpcomingMatches } from '@/functions/src/slots/leaveMatches';
import { markOpenSlotsDue } from '@/functions/src/slots/markDue';

import { endingsIn, moveBlock } from './blocks';

type Pair = Pick<Block, 'blockerId' | 'blockedId'>;

/** Ends the upcoming matches of the two, and keeps a record of them in case the block is lifted. */
function enforceBlock(
  backend: Backend,
  { blockerId, blockedId }: Pair,
): Promise<'stands' | 'lifted'> {
  const { db } = backend;
  const id = blockId(blockerId, blockedId);

  return db.runTransaction(async (tx) => {
    const block = (await tx.get(blocksIn(db).doc(id))).data();
    if (!block) return 'lifted';

    const successorId = (await tx.get(formerMembersIn(db).doc(blockedId))).data()?.successorId;
    if (successorId) {
      moveBlock(tx, db, block, successorId);
      return 'stands';
    }

    const upcoming = await readUpcomingMatches(tx, backend, blockerId);
    const matches = upcoming.filter(({ memberIds }) => memberIds.includes(blockedId));
    if (matches.length === 0) return 'stands';

    const ending = await tx.get(endingsIn(db).doc(id));
    await leaveMatches(tx, backend, { matches, leaverId: blockerId });
    const matchIds = [...(ending.data()?.matchIds ?? []), ...matches.map((match) => match.id)];
    const settlesAt = backend.now() + BLOCK_SETTLES_AFTER;
    tx.set(ending.ref, { blockerId, matchIds, settlesAt, ...expiringAt(settlesAt) });
    return 'stands';
  });
}

/** Without this, blocking and unblocking would be a way to cancel for free. */
function countEndedMatches({ db, now }: Backend, { blockerId, blockedId }: Pair): Promise<void> {
  const endingRef = endingsIn(db).doc(blockId(blockerId, blockedId));
  const blockerRef = usersIn(db).doc(blockerId);

  return db.runTransaction(async (tx) => {
    const ending = (await tx.get(endingRef)).data();
    const blocker = (await tx.get(blockerRef)).data();
    tx.delete(endingRef);
    if (!ending || !blocker || now() >= ending.settlesAt) return;

    const standing = ending.matchIds.reduce<Pick<User, 'cancellations' | 'bannedUntil'>>(
      (before) => afterCancellation(before, now()),
      blocker,
    );
    tx.update(blockerRef, standing);
  });
}

export const followBlocks = onWrite<Block<Timestamp>>(
  'blocks/{blockId}',
  async (backend, { before, after }) => {
    const pair = after ?? before;
    if (!pair || (await enforceBlock(backend, pair)) === 'stands') return;

    await countEndedMatches(backend, pair);
    // Looking at the blocker's slots is enough to find the other's, which stay untouched.
    await markOpenSlotsDue(backend, pair.blockerId);
  },
);
