import type { Firestore } from 'firebase-admin/firestore';

import { withOffice, withoutOffice } from '@/core/company/offices';
import { withPlace } from '@/core/company/places';
import type { Company } from '@/core/model/company';
import { adminCall } from '@/functions/src/company/adminCall';
import { companiesIn } from '@/functions/src/platform/collections';
import { required } from '@/functions/src/platform/documents';

function changeCompany(db: Firestore, id: string, change: (company: Company) => Partial<Company>) {
  const ref = companiesIn(db).doc(id);
  return db.runTransaction(async (tx) => {
    tx.update(ref, change(required(await tx.get(ref))));
  });
}

export const saveOffice = adminCall('saveOffice', ({ db }, { companyId }, office) =>
  changeCompany(db, companyId, ({ offices }) => ({ offices: withOffice(offices, office) })),
);

export const deleteOffice = adminCall('deleteOffice', ({ db }, { companyId }, { officeId }) =>
  changeCompany(db, companyId, ({ offices }) => ({ offices: withoutOffice(offices, officeId) })),
);

export const saveCompanyPlace = adminCall('saveCompanyPlace', ({ db }, { companyId }, place) =>
  changeCompany(db, companyId, (company) => ({ places: withPlace(company, place) })),
);

export const deleteCompanyPlace = adminCall('deleteCompanyPlace', ({ db }, admin, { placeId }) =>
  changeCompany(db, admin.companyId, ({ places }) => ({
    places: places.filter(({ id }) => id !== placeId),
  })),
);
