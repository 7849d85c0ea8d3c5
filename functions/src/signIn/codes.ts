import { randomInt } from 'node:crypto';

import { Refusal } from '@/core/refusal';
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  MAX_ATTEMPTS,
  MAX_CODES_AN_HOUR,
  RESEND_COOLDOWN_MS,
} from '@/core/signIn/code';
import { HOUR } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';
import type { Backend } from '@/functions/src/platform/backend';
import { collection } from '@/functions/src/platform/collections';
import { expiringAt, type Expiring } from '@/functions/src/platform/documents';
import { keyedHash } from '@/functions/src/platform/keyedHash';

type IssuedCode = { hash: string; issuedAt: Instant; wrongGuesses: number; used: boolean };

/** One document an address, with its codes of the last hour. Only the newest one works. */
const codesIn = collection<Expiring & { issued: IssuedCode[] }>('signInCodes');

/** Runs in a transaction, so that parallel requests and guesses all count. */
async function changeCodes(
  backend: Backend,
  address: string,
  change: (issued: IssuedCode[]) => IssuedCode[],
): Promise<IssuedCode[]> {
  const { db, now } = backend;
  const ref = codesIn(db).doc(keyedHash(backend, address));

  return db.runTransaction(async (tx) => {
    const stored = (await tx.get(ref)).data()?.issued ?? [];
    const issued = change(stored.filter(({ issuedAt }) => issuedAt > now() - HOUR));
    tx.set(ref, { issued, ...expiringAt(now() + HOUR) });
    return issued;
  });
}

function hashOf(backend: Backend, address: string, code: string): string {
  return keyedHash(backend, `${address} ${code}`);
}

export async function issueCode(backend: Backend, address: string): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const hash = hashOf(backend, address, code);

  await changeCodes(backend, address, (issued) => {
    const newest = issued.at(-1);
    if (issued.length >= MAX_CODES_AN_HOUR) {
      throw new Refusal('resource-exhausted', 'That was too many codes. Try again in an hour.');
    }
    if (newest && !newest.used && backend.now() < newest.issuedAt + RESEND_COOLDOWN_MS) {
      throw new Refusal('already-exists', 'A code is on its way. Ask again in half a minute.');
    }
    return [...issued, { hash, issuedAt: backend.now(), wrongGuesses: 0, used: false }];
  });
  return code;
}

/** Takes back a code that could not be mailed. One that somebody guessed at still counts. */
export async function withdrawCode(backend: Backend, address: string, code: string) {
  const hash = hashOf(backend, address, code);
  await changeCodes(backend, address, (issued) =>
    issued.filter((other) => other.hash !== hash || other.used || other.wrongGuesses > 0),
  );
}

export async function redeemCode(backend: Backend, address: string, code: string) {
  const issued = await changeCodes(backend, address, (issued) => {
    const newest = issued.at(-1);
    if (!newest || newest.used || backend.now() >= newest.issuedAt + CODE_LIFETIME_MS) {
      throw new Refusal('failed-precondition', 'That code has expired. Ask for a new one.');
    }
    if (newest.wrongGuesses >= MAX_ATTEMPTS) {
      throw new Refusal('resource-exhausted', 'That was too many tries. Ask for a new code.');
    }
    const isRight = newest.hash === hashOf(backend, address, code);
    const outcome = isRight ? { used: true } : { wrongGuesses: newest.wrongGuesses + 1 };
    return issued.with(-1, { ...newest, ...outcome });
  });

  // Refused only now, as a refusal inside the transaction would undo the count.
  if (!issued.at(-1)?.used) {
    throw new Refusal('invalid-argument', 'That code is not right. Check the newest email.');
  }
}
