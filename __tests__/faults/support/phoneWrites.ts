// What the app writes straight to Firestore, without a call.

import { Timestamp } from 'firebase-admin/firestore';

import { blockId, type Block } from '@/core/model/block';
import type { Profile } from '@/core/model/user';
import type { Backend } from '@/functions/src/platform/backend';
import { blocksIn, usersIn } from '@/functions/src/platform/collections';

type Pair = Pick<Block, 'blockerId' | 'blockedId'>;

export function block({ db, now }: Backend, { blockerId, blockedId }: Pair, matchId: string) {
  return blocksIn(db)
    .doc(blockId(blockerId, blockedId))
    .set({ blockerId, blockedId, matchId, createdAt: Timestamp.fromMillis(now()) });
}

export function unblock({ db }: Backend, { blockerId, blockedId }: Pair) {
  return blocksIn(db).doc(blockId(blockerId, blockedId)).delete();
}

export function editProfile({ db }: Backend, userId: string, fields: Partial<Profile>) {
  return usersIn(db).doc(userId).update(fields);
}
