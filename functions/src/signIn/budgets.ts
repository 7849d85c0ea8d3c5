import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type SetOptions,
  type Transaction,
} from 'firebase-admin/firestore';

import { domainOf } from '@/core/signIn/address';
import { DAY, HOUR } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';
import type { Backend } from '@/functions/src/platform/backend';
import { collection } from '@/functions/src/platform/collections';
import { deleteAll } from '@/functions/src/platform/deleteAll';
import { expiringAt, readAll, type Expiring } from '@/functions/src/platform/documents';
import { keyedHash } from '@/functions/src/platform/keyedHash';

import { domainsIn } from './companies';

const SCOPES = ['caller', 'company', 'overall'] as const;

type Scope = (typeof SCOPES)[number];

export const LIMITS = {
  // Room for 1,000 staff in one office who all ask before any of them has signed in.
  unusedCodes: {
    caller: { limit: 1500, windowMs: HOUR },
    company: { limit: 2000, windowMs: DAY },
    overall: { limit: 20_000, windowMs: DAY },
  },
  // One guess in a million is right, so 250 a day make a chance of 0.8% a month.
  wrongGuesses: {
    caller: { limit: 200, windowMs: HOUR },
    company: { limit: 250, windowMs: DAY },
    overall: { limit: 5000, windowMs: DAY },
  },
};

/** One count in its present window. `key` says whose it is. */
export type Budget = { id: string; scope: Scope; key: string; limit: number; endsAt: Instant };

const countsIn = collection<Expiring & { id: string; key: string; used: number }>('signInBudgets');

/** All the domains of a company share its budgets. */
async function companyKeyOf(db: Firestore, domain: string): Promise<string> {
  return (await domainsIn(db).doc(domain).get()).data()?.companyId ?? domain;
}

/** The budgets that a request for this address from this network counts against. */
export async function budgetsOf(backend: Backend, address: string, network: string) {
  const keys = {
    caller: keyedHash(backend, network),
    company: await companyKeyOf(backend.db, domainOf(address)),
    overall: 'overall',
  };
  const ofKind = (kind: keyof typeof LIMITS) =>
    SCOPES.map((scope): Budget => {
      const { limit, windowMs } = LIMITS[kind][scope];
      const endsAt = (Math.floor(backend.now() / windowMs) + 1) * windowMs;
      return { id: `${kind}_${keys[scope]}_${endsAt}`, scope, key: keys[scope], limit, endsAt };
    });
  return { unusedCodes: ofKind('unusedCodes'), wrongGuesses: ofKind('wrongGuesses') };
}

export async function readSpentScopes(
  reader: Firestore | Transaction,
  db: Firestore,
  budgets: Budget[],
): Promise<Scope[]> {
  const refs = budgets.map(({ id }) => countsIn(db).doc(id));
  const counts = await readAll(reader, refs);
  return budgets
    .filter(({ id, limit }) => counts.some((count) => count.id === id && count.used >= limit))
    .map(({ scope }) => scope);
}

/** A transaction or a batch. */
type Writer = { set: (ref: DocumentReference, data: DocumentData, options: SetOptions) => unknown };

/** It adds without reading, so that sign-ins don't wait for each other's locks. */
export function charge(writer: Writer, db: Firestore, budgets: Budget[], amount: 1 | -1): void {
  for (const { id, key, endsAt } of budgets) {
    const count = { id, key, used: FieldValue.increment(amount), ...expiringAt(endsAt) };
    writer.set(countsIn(db).doc(id), count, { merge: true });
  }
}

/** Starts a company's budgets again, and the overall ones, which could also stop its newcomers. */
export async function resetBudgets(db: Firestore, domain: string): Promise<void> {
  const keys = [await companyKeyOf(db, domain), 'overall'];
  await deleteAll(countsIn(db).where('key', 'in', keys));
}
