import { DAY } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

export const CONFIRM_EVERY_DAYS = 90;
export const CONFIRM_NOTICE_MS = 14 * DAY;

/** The fields to store on a member who has just entered a code from their mailbox. */
export function emailConfirmedAt(now: Instant) {
  return { emailState: 'confirmed', confirmEmailBy: now + CONFIRM_EVERY_DAYS * DAY } as const;
}

export const EMAIL_LAPSED = { emailState: 'lapsed', confirmEmailBy: null } as const;
