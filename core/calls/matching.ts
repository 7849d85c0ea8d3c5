import { z } from 'zod';

import type { Demand, SlotExplanation } from '@/core/matching/hints';
import { idSchema } from '@/core/model/id';
import { slotSettingsSchema } from '@/core/model/slot';
import { calendarDateSchema } from '@/core/time/types';

import { takes } from './contract';

const datesSchema = z.array(calendarDateSchema).max(10);

export const matchingCalls = {
  countFits: takes(
    z.object({
      settings: slotSettingsSchema,
      dates: datesSchema,
      /** Dates that are marked too, but not counted. */
      otherDates: datesSchema.default([]),
    }),
  ).returns<Demand>(),
  explainSlot: takes(z.object({ slotId: idSchema })).returns<SlotExplanation>(),
};
