import { z } from 'zod';

import { officeNameSchema } from '@/core/company/offices';
import { companyPlaceSchema } from '@/core/company/places';
import { positionSchema } from '@/core/geo/position';
import { idSchema, pickedIdSchema } from '@/core/model/id';

import { takes } from './contract';

export const officeCalls = {
  /** Lists the member's pinned location as an office of their company, without their name. */
  offerOffice: takes(z.object({ id: pickedIdSchema, name: officeNameSchema })).returns(),
  withdrawOffice: takes(z.object({ officeId: idSchema })).returns(),
  listOfferedOffices: takes(z.object({})).returns<{ officeIds: string[] }>(),

  // The rest are for an admin.
  saveOffice: takes(positionSchema.extend({ id: idSchema, name: officeNameSchema })).returns(),
  deleteOffice: takes(z.object({ officeId: idSchema })).returns(),
  saveCompanyPlace: takes(companyPlaceSchema).returns(),
  deleteCompanyPlace: takes(z.object({ placeId: idSchema })).returns(),
};
