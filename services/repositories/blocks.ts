import {
  collection,
  doc,
  getDocsFromServer,
  query,
  serverTimestamp,
  where,
  type FieldValue,
  type Firestore,
  type QueryDocumentSnapshot,
  type Timestamp,
} from 'firebase/firestore';

import { blockId, type Block } from '@/core/model/block';
import type { Firebase } from '@/services/firebase/connection';
import { isDenied } from '@/services/firebase/errors';
import { queryFeed } from '@/services/firebase/feeds';
import { commit } from '@/services/firebase/requests';

type Pair = Pick<Block, 'blockerId' | 'blockedId'>;

function blocksBy(db: Firestore, blockerId: string) {
  return query(collection(db, 'blocks'), where('blockerId', '==', blockerId));
}

function refOf(db: Firestore, { blockerId, blockedId }: Pair) {
  return doc(db, 'blocks', blockId(blockerId, blockedId));
}

function readBlock(snapshot: QueryDocumentSnapshot): Block {
  const block = snapshot.data({ serverTimestamps: 'estimate' }) as Block<Timestamp>;
  return { ...block, createdAt: block.createdAt.toMillis() };
}

/** The rules refuse to make or lift a block twice, so a refused retry checks what is stored. */
async function isStored(db: Firestore, { blockerId, blockedId }: Pair): Promise<boolean> {
  const ofPair = query(blocksBy(db, blockerId), where('blockedId', '==', blockedId));
  return !(await getDocsFromServer(ofPair)).empty;
}

export function blocksFeed({ db }: Firebase, blockerId: string) {
  return queryFeed('blocks', blocksBy(db, blockerId), { read: readBlock });
}

export async function addBlock(firebase: Firebase, block: Omit<Block, 'createdAt'>) {
  const { db } = firebase;
  const stored: Block<FieldValue> = { ...block, createdAt: serverTimestamp() };
  try {
    await commit(firebase, (tx) => tx.set(refOf(db, block), stored));
  } catch (error) {
    if (!isDenied(error) || !(await isStored(db, block))) throw error;
  }
}

export async function liftBlock(firebase: Firebase, pair: Pair) {
  const { db } = firebase;
  try {
    await commit(firebase, (tx) => tx.delete(refOf(db, pair)));
  } catch (error) {
    if (!isDenied(error) || (await isStored(db, pair))) throw error;
  }
}
