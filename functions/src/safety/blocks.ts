import {
  FieldValue,
  type Firestore,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import { blockId, type Block } from '@/core/model/block';
import type { Instant } from '@/core/time/types';
import { blocksIn, collection } from '@/functions/src/platform/collections';
import type { Expiring } from '@/functions/src/platform/documents';

type Ending = Expiring & { blockerId: string; matchIds: string[]; settlesAt: Instant };

/** The matches that a block ended, under the block's id. */
export const endingsIn = collection<Ending>('blockEndings');

export function blocksOn(db: Firestore, blockedId: string) {
  return blocksIn(db).where('blockedId', '==', blockedId);
}

/** Points a block on a deleted account at the account that the same person has now. */
export function moveBlock(tx: Transaction, db: Firestore, block: Block<Timestamp>, toId: string) {
  const { blockerId, blockedId, formerIds = [] } = block;
  tx.delete(blocksIn(db).doc(blockId(blockerId, blockedId)));
  tx.set(
    blocksIn(db).doc(blockId(blockerId, toId)),
    { ...block, blockedId: toId, formerIds: FieldValue.arrayUnion(blockedId, ...formerIds) },
    { merge: true },
  );
  // Otherwise the old block's end would count as lifting it.
  tx.delete(endingsIn(db).doc(blockId(blockerId, blockedId)));
}
