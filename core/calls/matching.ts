import { z } from 'zod';

import type { FitBand, SlotExplanation } from '@/core/matching/hints';
import { idSchema } from '@/core/model/id';
import { kindSchema, RADIUS_M, targetSchema } from '@/core/model/slot';
import { calendarDateSchema, clockTimeSchema } from '@/core/time/types';

import { takes } from './contract';

const settingsSchema = z.object({
  kind: kindSchema,
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
  groupSize: z.int().min(2).max(4),
  radiusM: z.int().min(RADIUS_M.min).max(RADIUS_M.max),
  target: targetSchema,
  waitsForNew: z.boolean(),
});

export const matchingCalls = {
  countFits: takes(
    z.object({ settings: settingsSchema, dates: z.array(calendarDateSchema).min(1).max(10) }),
  ).returns<{ band: FitBand }>(),
  explainSlot: takes(z.object({ slotId: idSchema })).returns<SlotExplanation>(),
};
