import { TimeoutError, withTimeout } from 'es-toolkit';
import { httpsCallable } from 'firebase/functions';
import { z } from 'zod';

import type { CallInput, CallName, CallOutput } from '@/core/calls';
import { Refusal, REFUSAL_CODES } from '@/core/refusal';
import { SECOND } from '@/core/time/durations';

import type { Firebase } from './connection';

const REQUEST_TIMEOUT_MS = 20 * SECOND;

/** The server gave no answer that the app can use. The same request is worth another try. */
export class Unreachable extends Error {}

const refusedCall = z.object({
  code: z
    .string()
    .transform((code) => code.replace('functions/', ''))
    .pipe(z.enum(REFUSAL_CODES)),
  details: z.object({ refusal: z.string() }),
});

/** Calls the server. It fails with a `Refusal` or with `Unreachable`. */
export async function call<Name extends CallName>(
  { functions }: Firebase,
  name: Name,
  input: CallInput<Name>,
): Promise<CallOutput<Name>> {
  const send = httpsCallable<CallInput<Name>, CallOutput<Name>>(functions, name, {
    timeout: REQUEST_TIMEOUT_MS,
  });
  try {
    return (await send(input)).data;
  } catch (error) {
    const { data: refused } = refusedCall.safeParse(error);
    if (refused) throw new Refusal(refused.code, refused.details.refusal);
    throw new Unreachable(`${name} failed.`, { cause: error });
  }
}

/** Waits for the server to take a write. Offline, the write itself would never settle. */
export async function acknowledged<Result>(write: Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(() => write, REQUEST_TIMEOUT_MS);
  } catch (error) {
    throw error instanceof TimeoutError ? new Unreachable('A write got no answer.') : error;
  }
}
