import { z } from 'zod';

import type { FitBand, SlotExplanation } from '@/core/matching/hints';
import { idSchema } from '@/core/model/id';
import { slotSettingsSchema } from '@/core/model/slot';
import { calendarDateSchema } from '@/core/time/types';

import { takes } from './contract';

export const matchingCalls = {
  countFits: takes(
    z.object({ settings: slotSettingsSchema, dates: z.array(calendarDateSchema).min(1).max(10) }),
  ).returns<{ band: FitBand }>(),
  explainSlot: takes(z.object({ slotId: idSchema })).returns<SlotExplanation>(),
};
