import type { Firestore } from 'firebase-admin/firestore';

import type { User } from '@/core/model/user';
import { directoryIn, entryOf } from '@/functions/src/company/directory';
import { usersIn } from '@/functions/src/platform/collections';

import { aUser } from './fixtures';
import { storeAll } from './records';

/** Stores members with their entries in the admin's list, which a trigger would otherwise add. */
export async function addListed(db: Firestore, members: Partial<User>[]): Promise<User[]> {
  const users = members.map((fields) => aUser(fields));
  await storeAll(usersIn(db), users);
  await storeAll(directoryIn(db), users.map(entryOf));
  return users;
}
