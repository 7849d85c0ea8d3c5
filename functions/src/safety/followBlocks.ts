import type { Timestamp } from 'firebase-admin/firestore';

import { countLiftedBlock } from '@/core/matches/lifecycle/leave';
import { BLOCK_SETTLES_AFTER_MS, blockId, type Block } from '@/core/model/block';
import { applyEffects } from '@/functions/src/matches/applyEffects';
import { readUpcomingMatches } from '@/functions/src/matches/history';
import { leaveMatches } from '@/functions/src/matches/leaveMatches';
import type { Backend } from '@/functions/src/platform/backend';
import { blocksIn, formerMembersIn, usersIn } from '@/functions/src/platform/collections';
import { expiringAt } from '@/functions/src/platform/documents';
import { onWrite } from '@/functions/src/platform/feature';
import { markOpenSlotsDue } from '@/functions/src/slots/markDue';

import { endingsIn, moveBlock } from './blocks';

type Pair = Pick<Block, 'blockerId' | 'blockedId'>;

/** Ends the upcoming matches of the two, and keeps a record of them in case the block is lifted. */
function enforceBlock(
  backend: Backend,
  { blockerId, blockedId }: Pair,
): Promise<'active' | 'lifted'> {
  const { db } = backend;
  const id = blockId(blockerId, blockedId);

  return db.runTransaction(async (tx) => {
    const block = (await tx.get(blocksIn(db).doc(id))).data();
    if (!block) return 'lifted';

    const successorId = (await tx.get(formerMembersIn(db).doc(blockedId))).data()?.successorId;
    if (successorId) {
      moveBlock(tx, db, block, successorId);
      return 'active';
    }

    const upcoming = await readUpcomingMatches(tx, backend, blockerId);
    const matches = upcoming.filter(({ memberIds }) => memberIds.includes(blockedId));
    if (matches.length === 0) return 'active';

    const ending = await tx.get(endingsIn(db).doc(id));
    await leaveMatches(tx, backend, { leaverId: blockerId, reason: 'blocked', matches });
    const matchIds = [...(ending.data()?.matchIds ?? []), ...matches.map((match) => match.id)];
    const settlesAt = backend.now() + BLOCK_SETTLES_AFTER_MS;
    tx.set(ending.ref, { blockerId, matchIds, settlesAt, ...expiringAt(settlesAt) });
    return 'active';
  });
}

function countEndedMatches({ db, now }: Backend, { blockerId, blockedId }: Pair): Promise<void> {
  const endingRef = endingsIn(db).doc(blockId(blockerId, blockedId));
  const blockerRef = usersIn(db).doc(blockerId);

  return db.runTransaction(async (tx) => {
    const ending = (await tx.get(endingRef)).data();
    const blocker = (await tx.get(blockerRef)).data();
    tx.delete(endingRef);
    if (!ending || !blocker || now() >= ending.settlesAt) return;

    applyEffects(tx, db, countLiftedBlock(blocker, ending.matchIds, now()));
  });
}

export const followBlocks = onWrite<Block<Timestamp>>(
  'blocks/{blockId}',
  async (backend, { before, after }) => {
    const pair = after ?? before;
    if (!pair || (await enforceBlock(backend, pair)) === 'active') return;

    await countEndedMatches(backend, pair);
    // Checking the blocker's slots is enough to find the other's, which stay untouched.
    await markOpenSlotsDue(backend, pair.blockerId);
  },
);
