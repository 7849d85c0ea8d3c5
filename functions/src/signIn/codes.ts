import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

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

import { charge, readSpentScopes, type Budget } from './budgets';

/** A code of format 1 lacks the last two fields. */
type IssuedCode = {
  hash: string;
  issuedAt: Instant;
  wrongGuesses: number;
  used: boolean;
  length?: number;
  /** What it counts against until it is used. */
  budgets?: Budget[];
};

type AddressAndCode = { address: string; code: string };

/** One document an address, with its codes of the last hour. Only the newest one works. */
const codesIn = collection<Expiring & { issued: IssuedCode[] }>('signInCodes');

const EXPIRED = 'That code has expired. Ask for a new one.';

/** Always in a transaction, so that parallel requests and guesses all count. */
async function openCodes(tx: Transaction, backend: Backend, { address, code }: AddressAndCode) {
  const { db, now } = backend;
  const ref = codesIn(db).doc(keyedHash(backend, address));
  const stored = (await tx.get(ref)).data()?.issued ?? [];
  return {
    issued: stored.filter(({ issuedAt }) => issuedAt > now() - HOUR),
    hash: keyedHash(backend, `${address} ${code}`),
    save: (issued: IssuedCode[]) => tx.set(ref, { issued, ...expiringAt(now() + HOUR) }),
  };
}

export function issueCode(backend: Backend, address: string, length: number, budgets: Budget[]) {
  const { db, now } = backend;
  const code = String(randomInt(10 ** length)).padStart(length, '0');

  return db.runTransaction(async (tx) => {
    const { issued, hash, save } = await openCodes(tx, backend, { address, code });
    const newest = issued.at(-1);
    if (issued.length >= MAX_CODES_AN_HOUR) {
      throw new Refusal('resource-exhausted', 'That was too many codes. Try again in an hour.');
    }
    if (newest && !newest.used && now() < newest.issuedAt + RESEND_COOLDOWN_MS) {
      throw new Refusal('already-exists', 'Wait half a minute before you ask for another code.');
    }
    save([...issued, { hash, issuedAt: now(), wrongGuesses: 0, used: false, length, budgets }]);
    charge(tx, db, budgets, 1);
    return code;
  });
}

/** Takes back a code that could not be mailed, so that the one before it works again. */
export function withdrawCode(backend: Backend, unsent: AddressAndCode, refunds: Budget[]) {
  return backend.db.runTransaction(async (tx) => {
    const { issued, hash, save } = await openCodes(tx, backend, unsent);
    // One that somebody guessed at still counts as one of the hour's codes.
    const guessedAt = issued.filter((code) => code.hash === hash && code.wrongGuesses > 0);
    const others = issued.filter((code) => code.hash !== hash);
    save([...guessedAt.map((code) => ({ ...code, used: true })), ...others]);
    charge(tx, backend.db, refunds, -1);
  });
}

function requireGuessable(newest: IssuedCode | undefined, guess: string, now: Instant): IssuedCode {
  if (!newest || newest.used || now >= newest.issuedAt + CODE_LIFETIME_MS) {
    throw new Refusal('failed-precondition', EXPIRED);
  }
  if (newest.wrongGuesses >= MAX_ATTEMPTS) {
    throw new Refusal('resource-exhausted', 'That was too many tries. Ask for a new code.');
  }
  const { length = CODE_LENGTH } = newest;
  if (guess.length !== length) {
    throw new Refusal('invalid-argument', `Enter the ${length} digits from the newest email.`);
  }
  return newest;
}

/** Refuses a wrong code. A right one goes on working until it is spent. */
export async function checkCode(backend: Backend, guess: AddressAndCode, wrongGuesses: Budget[]) {
  const { db, now } = backend;
  // A long code is too hard to guess to need a budget.
  const budgets = guess.code.length === CODE_LENGTH ? wrongGuesses : [];

  const isRight = await db.runTransaction(async (tx) => {
    const { issued, hash, save } = await openCodes(tx, backend, guess);
    const newest = requireGuessable(issued.at(-1), guess.code, now());
    const spent = await readSpentScopes(tx, db, budgets);
    if (spent.length > 0) throw new Refusal('failed-precondition', EXPIRED);
    if (newest.hash === hash) return true;

    save(issued.with(-1, { ...newest, wrongGuesses: newest.wrongGuesses + 1 }));
    charge(tx, db, budgets, 1);
    return false;
  });

  // Refused only now, as a refusal inside the transaction would undo the count.
  if (!isRight) {
    throw new Refusal('invalid-argument', 'That code is not right. Check the newest email.');
  }
}

/** Of two requests with the same code, only one gets through here. */
export function spendCode(backend: Backend, checked: AddressAndCode): Promise<void> {
  return backend.db.runTransaction(async (tx) => {
    const { issued, hash, save } = await openCodes(tx, backend, checked);
    const code = issued.findLast((other) => other.hash === hash);
    if (!code || code.used) throw new Refusal('failed-precondition', EXPIRED);
    save(issued.with(issued.indexOf(code), { ...code, used: true }));
    charge(tx, backend.db, code.budgets ?? [], -1);
  });
}
