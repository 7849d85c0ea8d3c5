import { z } from 'zod';

import { MINUTE, SECOND } from '@/core/time/durations';

export const CODE_LENGTH = 6;
/** Sent while somebody is guessing at codes, which stops them and locks nobody out. */
export const LONG_CODE_LENGTH = 12;
export const CODE_LIFETIME_MS = 10 * MINUTE;
export const MAX_ATTEMPTS = 5;
export const RESEND_COOLDOWN_MS = 30 * SECOND;
export const MAX_CODES_AN_HOUR = 5;

const MALFORMED = 'Enter all the digits from the email.';

/** The digits of a code as it was typed or pasted: `123 456`, `123-456`, `１２３４５６`. */
export function digitsOf(typed: string): string {
  return typed.normalize('NFKC').replace(/\D/g, '');
}

export const codeSchema = z
  .string(MALFORMED)
  .max(100, MALFORMED)
  .transform(digitsOf)
  .refine(({ length }) => length === CODE_LENGTH || length === LONG_CODE_LENGTH, MALFORMED);
