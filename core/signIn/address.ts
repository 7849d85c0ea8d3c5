import { z } from 'zod';

const MAX_LENGTH = 254;
const MALFORMED = 'Enter an email address like name@company.com.';

// No quotes, commas or brackets: a mail server would read them as more than one plain address.
const WORD = String.raw`[\p{L}\p{M}\p{N}#$&'*=?^_{|}~-]+`;
const LABEL = String.raw`[\p{L}\p{N}](?:[\p{L}\p{M}\p{N}-]{0,61}[\p{L}\p{M}\p{N}])?`;
const ADDRESS = new RegExp(String.raw`^${WORD}(?:\.${WORD})*@(?:${LABEL}\.)+\p{L}${LABEL}$`, 'u');

/** `Kim+2@Acme.com` is `kim@acme.com`, so that an alias escapes no block or ban. */
function plainAddress(typed: string): string {
  return (
    typed
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase()
      // A Turkish keyboard starts "ipek" with "İ", whose dot stays behind in lower case.
      .replaceAll('i\u0307', 'i')
      .replaceAll('’', "'")
      .replace(/\+[^@\s]*@/, '@')
  );
}

export const addressSchema = z
  .string(MALFORMED)
  .max(MAX_LENGTH, MALFORMED)
  .transform(plainAddress)
  .pipe(z.string().regex(ADDRESS, MALFORMED))
  // Some mail servers decode "=?…?=", and would deliver the code to another address.
  .refine((address) => !address.includes('=?'), MALFORMED);

export function domainOf(address: string): string {
  return address.slice(address.indexOf('@') + 1);
}
