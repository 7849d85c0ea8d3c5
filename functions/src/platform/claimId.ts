import type { CollectionReference, Transaction } from 'firebase-admin/firestore';

import { scopedId } from '@/core/model/id';

type Claim<Doc> = { pickedId: string; userId: string; authorField: keyof Doc & string };

/**
 * Finds the id under which to store what a phone has picked an id for. If that id is somebody
 * else's already, the member gets one of their own, so only their own document counts as a retry.
 */
export async function claimId<Doc>(
  tx: Transaction,
  collection: CollectionReference<Doc>,
  { pickedId, userId, authorField }: Claim<Doc>,
): Promise<{ id: string; isRetry: boolean }> {
  const picked = await tx.get(collection.doc(pickedId));
  const isTaken = picked.exists && picked.get(authorField) !== userId;
  const own = isTaken ? await tx.get(collection.doc(scopedId(userId, pickedId))) : picked;
  return { id: own.id, isRetry: own.exists };
}
