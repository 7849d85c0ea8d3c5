import { idSchema } from '@/core/model/id';
import { complaintSchema } from '@/core/safety/report';

import { takes } from './contract';

export const safetyCalls = {
  /** The app picks `reportId`, so that a retry files no second report. */
  reportMember: takes(
    complaintSchema.safeExtend({
      reportId: idSchema,
      matchId: idSchema,
      userId: idSchema,
      messageId: idSchema.nullable(),
    }),
  ).returns(),
};
