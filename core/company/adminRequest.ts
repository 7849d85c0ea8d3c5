import { z } from 'zod';

import { lineSchema } from '@/core/text/characters';
import { isVisible } from '@/core/text/tidy';
import type { Instant } from '@/core/time/types';

export const companyNameSchema = lineSchema(60).refine(isVisible, 'Enter your company’s name.');

export const adminRequestSchema = z.object({
  companyName: companyNameSchema,
  role: lineSchema(100).refine(isVisible, 'Enter your role.'),
});

/** A member asks the operator to make them an admin of their company. */
export type AdminRequest = z.infer<typeof adminRequestSchema> & {
  userId: string;
  createdAt: Instant;
};
