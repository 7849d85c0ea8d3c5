import { TimeoutError, withTimeout } from 'es-toolkit';
import { FirebaseError } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { runTransaction, type Transaction } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import type { CallInput, CallName, CallOutput } from '@/core/calls';
import { Refusal, REFUSAL_CODES } from '@/core/refusal';
import { SECOND } from '@/core/time/durations';

import type { Firebase } from './connection';

const TOKEN_TIMEOUT_MS = 10 * SECOND;
const REQUEST_TIMEOUT_MS = 20 * SECOND;

const NETWORK_CODES = [
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/unavailable',
  'deadline-exceeded',
  'unavailable',
];

/** The server gave no answer. The same request is worth another try. */
export class Unreachable extends Error {}

const refusedCall = z.object({
  code: z
    .string()
    .transform((code) => code.replace('functions/', ''))
    .pipe(z.enum(REFUSAL_CODES)),
  details: z.object({ refusal: z.string() }),
});

function isNetworkFailure(error: unknown): boolean {
  if (!(error instanceof FirebaseError)) return error instanceof TimeoutError;
  // A call without a reply has the code of a server fault, and only its HTTP status of 0 differs.
  return NETWORK_CODES.includes(error.code) || error.message.endsWith('[0]');
}

async function refreshToken(auth: Auth): Promise<void> {
  await auth.authStateReady();
  await auth.currentUser?.getIdToken();
}

/** Fails with a `Refusal`, with `Unreachable`, or else with a fault that is worth reporting. */
export async function request<Result>(auth: Auth, send: () => Promise<Result>): Promise<Result> {
  try {
    // The SDK would wait two minutes for a token, and then send the request without one.
    await withTimeout(() => refreshToken(auth), TOKEN_TIMEOUT_MS);
    return await withTimeout(send, REQUEST_TIMEOUT_MS);
  } catch (error) {
    const { data: refused } = refusedCall.safeParse(error);
    if (refused) throw new Refusal(refused.code, refused.details.refusal);
    throw isNetworkFailure(error) ? new Unreachable('No answer came.', { cause: error }) : error;
  }
}

export async function call<Name extends CallName>(
  { auth, functions }: Firebase,
  name: Name,
  input: CallInput<Name>,
): Promise<CallOutput<Name>> {
  const send = httpsCallable<CallInput<Name>, CallOutput<Name>>(functions, name);
  return (await request(auth, () => send(input))).data;
}

/** Writes in a transaction, because the SDK shows any other write as made before it is sent. */
export async function commit(
  { auth, db }: Firebase,
  write: (tx: Transaction) => Transaction | Promise<void>,
): Promise<void> {
  await request(auth, () => runTransaction(db, async (tx) => write(tx), { maxAttempts: 2 }));
}
