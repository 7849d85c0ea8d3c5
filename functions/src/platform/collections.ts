import { identity } from 'es-toolkit';
import type { Firestore, QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import type { Block } from '@/core/model/block';
import type { Company } from '@/core/model/company';
import type { FormerMember } from '@/core/model/formerMember';
import type { Match } from '@/core/model/match';
import type { Slot } from '@/core/model/slot';
import {
  upgradeCompany,
  upgradeMatch,
  upgradeSlot,
  upgradeUser,
  upgradeVenue,
} from '@/core/model/upgrade';
import type { User } from '@/core/model/user';
import type { Venue } from '@/core/model/venue';

/**
 * Names a collection with the type of its documents, which pass through `upgrade` as they are read.
 * A collection that only one feature uses is declared in that feature's folder.
 */
export function collection<Doc extends object>(path: string, upgrade = identity<Doc>) {
  const converter = {
    toFirestore: identity<Doc>,
    fromFirestore: (snapshot: QueryDocumentSnapshot) => upgrade(snapshot.data() as Doc),
  };
  return (db: Firestore) => db.collection(path).withConverter<Doc, Doc>(converter);
}

export const usersIn = collection<User>('users', upgradeUser);
export const companiesIn = collection<Company>('companies', upgradeCompany);
export const slotsIn = collection<Slot>('slots', upgradeSlot);
export const matchesIn = collection<Match>('matches', upgradeMatch);
export const blocksIn = collection<Block<Timestamp>>('blocks');
export const formerMembersIn = collection<FormerMember>('formerMembers');
export const venuesIn = collection<Venue>('venues', upgradeVenue);
