import { isEqual, pick } from 'es-toolkit';

import type { AdminRequest } from '@/core/company/adminRequest';
import { hasLapsed } from '@/core/model/user';
import { Refusal } from '@/core/refusal';
import { memberCall } from '@/functions/src/platform/calls';
import { collection } from '@/functions/src/platform/collections';
import { dataOf } from '@/functions/src/platform/documents';

import { activeMembersOf } from './activeMembers';

/** The open requests, by user id. */
export const adminRequestsIn = collection<AdminRequest>('adminRequests');

const MAX_ADMINS_READ = 20;

/** An open request can't be changed, so that the operator grants exactly what they have read. */
export const requestAdminRights = memberCall('requestAdminRights', ({ db, now }, member, input) =>
  db.runTransaction(async (tx) => {
    const ref = adminRequestsIn(db).doc(member.id);
    const open = (await tx.get(ref)).data();
    if (!open) tx.create(ref, { ...input, userId: member.id, createdAt: now() });
    else if (!isEqual(pick(open, ['companyName', 'role']), input)) {
      throw new Refusal('already-exists', 'Your first request was sent, and is still open.');
    }
  }),
);

export const readAdminStatus = memberCall('readAdminStatus', async ({ db }, member) => {
  const [admins, request] = await Promise.all([
    activeMembersOf(db, member.companyId).where('isAdmin', '==', true).limit(MAX_ADMINS_READ).get(),
    adminRequestsIn(db).doc(member.id).get(),
  ]);
  return {
    hasOtherAdmin: dataOf(admins).some((admin) => admin.id !== member.id && !hasLapsed(admin)),
    hasOpenRequest: request.exists,
  };
});
