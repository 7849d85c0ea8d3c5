import type { Firestore } from 'firebase-admin/firestore';

import { SMALL_COMPANY_BELOW } from '@/core/company/invitation';
import { memberCall } from '@/functions/src/platform/calls';
import { usersIn } from '@/functions/src/platform/collections';

export function activeMembersOf(db: Firestore, companyId: string) {
  return usersIn(db).where('companyId', '==', companyId).where('status', '==', 'active');
}

export const readCompanySize = memberCall('readCompanySize', async ({ db }, { companyId }) => {
  const members = await activeMembersOf(db, companyId).limit(SMALL_COMPANY_BELOW).count().get();
  return { atLeast: members.data().count };
});
