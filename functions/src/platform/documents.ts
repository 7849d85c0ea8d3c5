import {
  Timestamp,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import type { Instant } from '@/core/time/types';

export function dataOf<Doc>(snapshot: QuerySnapshot<Doc>): Doc[] {
  return snapshot.docs.map((doc) => doc.data());
}

/** The data of a document that other data refers to, and that is a fault to be missing. */
export function required<Doc>(snapshot: DocumentSnapshot<Doc>): Doc {
  const data = snapshot.data();
  if (!data) throw new Error(`${snapshot.ref.path} is missing.`);
  return data;
}

/** Reads documents in one round trip, and leaves out those that don't exist. */
export async function readAll<Doc>(
  reader: Firestore | Transaction,
  refs: DocumentReference<Doc>[],
): Promise<Doc[]> {
  if (refs.length === 0) return [];
  const snapshots = await reader.getAll(...(refs as DocumentReference[]));
  return snapshots.flatMap((snapshot) => (snapshot.exists ? [snapshot.data() as Doc] : []));
}

/** A document that a TTL policy removes. That can be a day late, so no logic may wait for it. */
export type Expiring = { deleteAt: Timestamp };

export function expiringAt(instant: Instant): Expiring {
  return { deleteAt: Timestamp.fromMillis(instant) };
}
