import type { CollectionReference, Firestore, Timestamp } from 'firebase-admin/firestore';

import type { Block } from '@/core/model/block';
import type { Company } from '@/core/model/company';
import type { Match } from '@/core/model/match';
import type { Slot } from '@/core/model/slot';
import type { User } from '@/core/model/user';

/** Names a collection with the type of its documents. A feature declares its own ones itself. */
export function collection<Doc extends object>(path: string) {
  return (db: Firestore) => db.collection(path) as CollectionReference<Doc, Doc>;
}

export const usersIn = collection<User>('users');
export const companiesIn = collection<Company>('companies');
export const slotsIn = collection<Slot>('slots');
export const matchesIn = collection<Match>('matches');
export const blocksIn = collection<Block<Timestamp>>('blocks');
