import { union } from 'es-toolkit';
import type { Timestamp } from 'firebase-admin/firestore';

import { BLOCK_SETTLES_AFTER, blockId, type Block } from '@/core/model/block';
import type { User } from '@/core/model/user';
import { afterCancellation } from '@/core/slots/ban';
import { formerMembersIn } from '@/functions/src/account/formerMembers';
import type { Backend } from '@/functions/src/platform/backend';
import { blocksIn, usersIn } from '@/functions/src/platform/collections';
import { expiringAt } from '@/functions/src/platform/documents';
import { onWrite } from '@/functions/src/platform/feature';
import { endMatch } from '@/functions/src/slots/cancelMatch';
import { readUpcomingMatches } from '@/functions/src/slots/leaveMatches';
import { markOpenSlotsDue } from '@/functions/src/slots/markDue';

import { endingsIn, moveBlock } from './blocks';

type Pair = Pick<Block, 'blockerId' | 'blockedId'>;

/** Records which matches the block has to end, and returns them, or null if it is lifted. */
function noteEndings(backend: Backend, { blockerId, blockedId }: Pair): Promise<string[] | null> {
  const { db } = backend;
  const id = blockId(blockerId, blockedId);

  return db.runTransaction(async (tx) => {
    const block = (await tx.get(blocksIn(db).doc(id))).data();
    if (!block) return null;

    const successorId = (await tx.get(formerMembersIn(db).doc(blockedId))).data()?.successorId;
    if (successorId) {
      moveBlock(tx, db, block, successorId);
      return [];
    }

    const upcoming = await readUpcomingMatches(tx, backend, blockerId);
    const sharedIds = upcoming
      .filter(({ memberIds }) => memberIds.includes(blockedId))
      .map((match) => match.id);
    if (sharedIds.length === 0) return [];

    const ending = await tx.get(endingsIn(db).doc(id));
    const matchIds = union(ending.data()?.matchIds ?? [], sharedIds);
    const settlesAt = backend.now() + BLOCK_SETTLES_AFTER;
    tx.set(ending.ref, { blockerId, matchIds, settlesAt, ...expiringAt(settlesAt) });
    return sharedIds;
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
    if (!pair) return;

    const matchIds = await noteEndings(backend, pair);
    if (matchIds) {
      for (const matchId of matchIds) {
        await endMatch(backend, { matchId, leaverId: pair.blockerId, counts: false });
      }
    } else {
      await countEndedMatches(backend, pair);
      // Looking at the blocker's slots is enough to find the other's, which stay untouched.
      await markOpenSlotsDue(backend, pair.blockerId);
    }
  },
);
