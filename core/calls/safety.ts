import { z } from 'zod';

import { idSchema, pickedIdSchema } from '@/core/model/id';
import { complaintSchema } from '@/core/safety/report';

import { takes } from './contract';

export const safetyCalls = {
  countBlockedMatches: takes(z.object({ blockedId: idSchema })).returns<{ count: number }>(),
  reportMember: takes(
    complaintSchema.safeExtend({
      reportId: pickedIdSchema,
      matchId: idSchema,
      userId: idSchema,
      messageId: idSchema.nullable(),
    }),
  ).returns(),
};
