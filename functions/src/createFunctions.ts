import { mapValues, once } from 'es-toolkit';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { REGION } from '@/core/calls';
import { Refusal } from '@/core/refusal';

import { handlers, sweep, triggers } from './features';
import type { Backend } from './platform/backend';

/**
 * Everything that is deployed, by name. The backend is built on first use, because secrets exist
 * only in a running instance and not while the Firebase CLI lists the functions.
 */
export function createFunctions(createBackend: () => Backend, secrets: string[] = []) {
  const backend = once(createBackend);
  setGlobalOptions({
    region: REGION,
    memory: '512MiB',
    maxInstances: 10,
    timeoutSeconds: 60,
    secrets,
  });

  const callables = mapValues(handlers, (handler) =>
    onCall<unknown>(async ({ auth, data }) => {
      try {
        return await handler(backend(), { userId: auth?.uid, data });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        throw new HttpsError(error.code, error.message, { refusal: error.message });
      }
    }),
  );

  const listeners = mapValues(triggers, ({ document, run }) =>
    onDocumentWritten({ document, retry: true }, ({ data }) =>
      run(backend(), { before: data?.before, after: data?.after }),
    ),
  );

  return {
    ...callables,
    ...listeners,
    sweep: onSchedule(
      { schedule: 'every 5 minutes', memory: '1GiB', maxInstances: 1, timeoutSeconds: 290 },
      () => sweep(backend()),
    ),
  };
}
