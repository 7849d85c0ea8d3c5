import { z } from 'zod';

import { idSchema } from '@/core/model/id';
import type { Instant } from '@/core/time/types';

export const destinationSchema = z.union([
  z.object({ screen: z.enum(['Chat', 'Rating']), matchId: idSchema }),
  z.object({ screen: z.enum(['Home', 'Matches']) }),
]);

/** The screen that a tap opens. */
export type Destination = z.infer<typeof destinationSchema>;

/** A notification as the phone shows it. It replaces an earlier one with the same id. */
export type Banner = { id: string; title: string; body: string; destination: Destination };

export type Reminder = Banner & { showsAt: Instant };
