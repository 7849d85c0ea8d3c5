import { newUser, type User } from '@/core/model/user';
import { domainOf } from '@/core/signIn/address';
import { finishDeletion } from '@/functions/src/account/finishDeletion';
import { readInheritedRestrictions } from '@/functions/src/account/formerMembers';
import type { Backend } from '@/functions/src/platform/backend';
import { usersIn } from '@/functions/src/platform/collections';
import { dataOf } from '@/functions/src/platform/documents';

import { findOrCreateCompany } from './companies';

function readOrCreate(backend: Backend, email: string): Promise<User> {
  const { db, now } = backend;

  return db.runTransaction(async (tx) => {
    const [known] = dataOf(await tx.get(usersIn(db).where('email', '==', email).limit(1)));
    if (known) return known;

    const inherited = await readInheritedRestrictions(tx, backend, email);
    const companyId = await findOrCreateCompany(tx, db, domainOf(email));
    const ref = usersIn(db).doc();
    const user = {
      ...newUser({ id: ref.id, email, companyId, createdAt: now() }),
      ...inherited.restrictions,
    };
    tx.create(ref, user);
    inherited.passTo(user.id);
    return user;
  });
}

/** Somebody whose deletion is still under way gets a new account, once the old one is gone. */
export async function findOrCreateUser(backend: Backend, email: string): Promise<User> {
  const user = await readOrCreate(backend, email);
  if (user.status !== 'deleting') return user;
  await finishDeletion(backend, user.id);
  return readOrCreate(backend, email);
}
