import { z } from 'zod';

import { idSchema } from '@/core/model/id';
import { calendarDateSchema } from '@/core/time/types';

import { takes } from './contract';

const closedDaySchema = z.object({ date: calendarDateSchema, officeId: idSchema.nullable() });

/** Only for an admin, and always about their own company. */
export const closedDayCalls = {
  /** Says what closing that day would end. */
  previewClosedDay: takes(closedDaySchema).returns<{ matches: number; openSlots: number }>(),
  addClosedDay: takes(closedDaySchema).returns(),
  removeClosedDay: takes(closedDaySchema).returns(),
};
