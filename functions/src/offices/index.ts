import type { Feature } from '@/functions/src/platform/feature';

import { deleteCompanyPlace, deleteOffice, saveCompanyPlace, saveOffice } from './adminCalls';
import { listOfferedOffices, offerOffice, withdrawOffice } from './offers';

export const offices = {
  calls: {
    offerOffice,
    withdrawOffice,
    listOfferedOffices,
    saveOffice,
    deleteOffice,
    saveCompanyPlace,
    deleteCompanyPlace,
  },
} satisfies Feature;
