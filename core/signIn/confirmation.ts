import { DAY } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

export const CONFIRM_EVERY_DAYS = 90;

/** The fields to store on a member who has just entered a code from their mailbox. */
export function emailConfirmedAt(now: Instant) {
  return { emailState: 'confirmed', confirmEmailBy: now + CONFIRM_EVERY_DAYS * DAY } as const;
}
