import { withOffice, withoutOffice } from '@/core/company/offices';
import { withPlace } from '@/core/company/places';
import { adminCall } from '@/functions/src/company/adminCall';
import { changeCompany } from '@/functions/src/company/changeCompany';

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
