import type { Firestore } from 'firebase-admin/firestore';

import { withOffice } from '@/core/company/offices';
import type { Office } from '@/core/model/company';
import { companiesIn } from '@/functions/src/platform/collections';
import { required } from '@/functions/src/platform/documents';

import { adminCall } from './adminCall';

function changeOffices(db: Firestore, companyId: string, change: (offices: Office[]) => Office[]) {
  const ref = companiesIn(db).doc(companyId);
  return db.runTransaction(async (tx) => {
    tx.update(ref, { offices: change(required(await tx.get(ref)).offices) });
  });
}

export const saveOffice = adminCall('saveOffice', ({ db }, { companyId }, office) =>
  changeOffices(db, companyId, (offices) => withOffice(offices, office)),
);

export const deleteOffice = adminCall('deleteOffice', ({ db }, { companyId }, { officeId }) =>
  changeOffices(db, companyId, (offices) => offices.filter(({ id }) => id !== officeId)),
);
