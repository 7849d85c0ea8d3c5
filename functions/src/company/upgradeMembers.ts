import { chunk } from 'es-toolkit';
import type { DocumentReference } from 'firebase-admin/firestore';

import { hasLapsed, type User } from '@/core/model/user';
import { emailConfirmedAt } from '@/core/signIn/confirmation';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { collection, usersIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';

import { updateListed } from './directory';

const MEMBERS_A_SWEEP = 1000;
const MEMBERS_A_COMMIT = 50;

/** The last id that an upgrade has reached, or null once it has finished. */
const upgradesIn = collection<{ after: string | null }>('upgrades');

const isOfFormat1 = (user: User) => user.confirmEmailBy === null && !hasLapsed(user);

function upgrade({ db, now }: Backend, refs: DocumentReference<User>[]): Promise<void> {
  return db.runTransaction(async (tx) => {
    const users = (await readAll(tx, refs)).filter(isOfFormat1);
    for (const user of users) updateListed(tx, db, user, emailConfirmedAt(now()));
  });
}

/**
 * Gives the members of format 1 their first date to confirm their email by, and a new entry in the
 * admin's list. No query finds a missing field, so it goes through all the members once.
 */
export async function upgradeMembers(backend: Backend): Promise<void> {
  const progress = upgradesIn(backend.db).doc('members');
  const { after } = (await progress.get()).data() ?? { after: '' };
  if (after === null) return;

  const page = usersIn(backend.db).orderBy('id').startAfter(after).limit(MEMBERS_A_SWEEP);
  const { docs } = await page.get();
  const refs = docs.filter((doc) => isOfFormat1(doc.data())).map(({ ref }) => ref);
  await attemptEach(chunk(refs, MEMBERS_A_COMMIT), (some) => upgrade(backend, some));
  await progress.set({ after: docs[MEMBERS_A_SWEEP - 1]?.id ?? null });
}
