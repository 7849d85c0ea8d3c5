import { isEqual } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { listedMember, nameOf, wordsOfMember, type ListedMember } from '@/core/company/directory';
import type { User } from '@/core/model/user';
import { searchKey } from '@/core/text/tidy';
import { termsOfWords } from '@/core/text/wordSearch';
import { collection, usersIn } from '@/functions/src/platform/collections';
import type { Change } from '@/functions/src/platform/feature';

export type Entry = Pick<User, 'id' | 'companyId' | 'status'> & {
  member: ListedMember;
  /** Orders by name, and is unique, so that it also marks where a page ends. */
  sortKey: string;
  terms: string[];
};

/** The admin's list, by user id. Members write their own profiles, so its keys are kept here. */
export const directoryIn = collection<Entry>('directory');

export function entryOf(user: User): Entry {
  const { id, companyId, status } = user;
  const member = listedMember(user);
  const sortKey = `${searchKey(nameOf(member))}  ${id}`;
  return { id, companyId, status, member, sortKey, terms: termsOfWords(wordsOfMember(member)) };
}

/** Changes a user together with their entry, so that the admin's next page already shows it. */
export function updateListed(tx: Transaction, db: Firestore, user: User, change: Partial<User>) {
  tx.update(usersIn(db).doc(user.id), change);
  tx.set(directoryIn(db).doc(user.id), entryOf({ ...user, ...change }));
}

export async function keepDirectory(db: Firestore, { before, after }: Change<User>) {
  if (!after || (before && isEqual(entryOf(before), entryOf(after)))) return;

  await db.runTransaction(async (tx) => {
    const user = (await tx.get(usersIn(db).doc(after.id))).data();
    if (user) tx.set(directoryIn(db).doc(user.id), entryOf(user));
  });
}
