import type { Firestore } from 'firebase-admin/firestore';

import { idSchema } from '@/core/model/id';
import { hasLapsed, type User } from '@/core/model/user';
import { Refusal } from '@/core/refusal';
import { addressSchema } from '@/core/signIn/address';
import { adminRequestsIn } from '@/functions/src/company/adminRequests';
import { companiesIn, formerMembersIn, usersIn } from '@/functions/src/platform/collections';
import { dataOf, required } from '@/functions/src/platform/documents';
import { asciiAddress } from '@/functions/src/signIn/workAddress';

import { parsedBy } from './operator';

export const parseMember = parsedBy(idSchema.or(addressSchema), 'an email address or an id');

/** The id of a deleted account leads to the account that the same address has opened since. */
async function findId(db: Firestore, addressOrId: string): Promise<string> {
  if (!addressOrId.includes('@')) {
    return (await formerMembersIn(db).doc(addressOrId).get()).data()?.successorId ?? addressOrId;
  }
  const [user] = dataOf(await usersIn(db).where('email', '==', asciiAddress(addressOrId)).get());
  if (!user)
    throw new Refusal('not-found', `${addressOrId} has no account. They must sign in first.`);
  return user.id;
}

async function readMember(db: Firestore, addressOrId: string): Promise<User | undefined> {
  const id = await findId(db, addressOrId);
  return (await usersIn(db).doc(id).get()).data();
}

export async function findMember(db: Firestore, addressOrId: string): Promise<User> {
  const user = await readMember(db, addressOrId);
  if (!user) throw new Refusal('not-found', `${addressOrId} has no account.`);
  return user;
}

export function requireActiveMember(user: User): User {
  if (user.status === 'active') return user;
  throw new Refusal(
    'failed-precondition',
    `${user.email} is ${user.status}, so cannot be an admin.`,
  );
}

/** Also closes their request, if they have made one. Returns what to tell the operator. */
export async function grantAdmin(db: Firestore, user: User): Promise<string> {
  const { id, email, companyId } = requireActiveMember(user);
  const { name, verified } = required(await companiesIn(db).doc(companyId).get());
  if (!verified) throw new Refusal('failed-precondition', `Verify ${name} first.`);
  await db
    .batch()
    .update(usersIn(db).doc(id), { isAdmin: true })
    .delete(adminRequestsIn(db).doc(id))
    .commit();
  const condition = hasLapsed(user) ? ', once they have confirmed their email in the app' : '';
  return `${email} is an admin of ${name}${condition}.`;
}

/** The address comes first, as a name is the member's to choose and could pose as one. */
export async function describeMember(db: Firestore, userId: string): Promise<string> {
  const user = await readMember(db, userId);
  return user ? `${user.email} (${user.status}) ${user.displayName}` : `${userId} (deleted)`;
}

/** Suspends or reinstates, also a deleted account. An admin's removal stays as it is. */
export async function setSuspended(db: Firestore, addressOrId: string, isSuspended: boolean) {
  const id = await findId(db, addressOrId);

  return db.runTransaction(async (tx) => {
    const user = await tx.get(usersIn(db).doc(id));
    const former = await tx.get(formerMembersIn(db).doc(id));
    const standing = user.data() ?? former.data()?.standing;
    if (!standing) throw new Refusal('not-found', `${addressOrId} has no account.`);
    if (standing.status === 'deleting') {
      throw new Refusal('failed-precondition', `It is being deleted. In five minutes, use ${id}.`);
    }

    const unsuspended = standing.removedAt === null ? 'active' : 'removed';
    const status = isSuspended ? 'suspended' : unsuspended;
    if (user.exists) tx.update(user.ref, { status });
    else tx.update(former.ref, { 'standing.status': status });
    return status;
  });
}
