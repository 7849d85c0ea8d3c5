import { newUser, type User } from '@/core/model/user';
import { domainOf } from '@/core/signIn/address';
import type { Backend } from '@/functions/src/platform/backend';
import { usersIn } from '@/functions/src/platform/collections';
import { dataOf } from '@/functions/src/platform/documents';

import { findOrCreateCompany } from './companies';

export function findOrCreateUser({ db, now }: Backend, email: string): Promise<User> {
  return db.runTransaction(async (tx) => {
    const [known] = dataOf(await tx.get(usersIn(db).where('email', '==', email).limit(1)));
    if (known) return known;

    const companyId = await findOrCreateCompany(tx, db, domainOf(email));
    const ref = usersIn(db).doc();
    const user = newUser({ id: ref.id, email, companyId, createdAt: now() });
    tx.create(ref, user);
    return user;
  });
}
