import { basename, dirname } from 'node:path/posix';

import { groupBy, mapValues } from 'es-toolkit';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { REGION } from '@/core/calls';
import { Refusal } from '@/core/refusal';

import { handlers, sweep, triggers } from './features';
import { attemptEach } from './platform/attemptEach';
import type { Backend } from './platform/backend';
import { pageAt } from './web/pages';

const PAGE_HEADERS = {
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
  'Referrer-Policy': 'no-referrer',
};

/**
 * Everything that is deployed, by name. The backend is built on first use, because secrets exist
 * only in a running instance and not while the Firebase CLI lists the functions.
 */
export function createFunctions(createBackend: () => Backend, secrets: string[] = []) {
  // Not with `once`, which would hand out undefined after a first try that threw.
  let built: Backend | undefined;
  const backend = () => (built ??= createBackend());
  setGlobalOptions({
    region: REGION,
    memory: '512MiB',
    maxInstances: 10,
    timeoutSeconds: 60,
    secrets,
  });

  const callables = mapValues(handlers, (handler) =>
    onCall<unknown>(async ({ auth, data, rawRequest }) => {
      const forwardedFor = rawRequest.get('X-Forwarded-For');
      try {
        return await handler(backend(), { userId: auth?.uid, data, forwardedFor });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        throw new HttpsError(error.code, error.message, { refusal: error.message });
      }
    }),
  );

  // A write starts one function, such as `usersWritten`, however many features follow it.
  const byDocument = Object.entries(groupBy(Object.values(triggers), ({ document }) => document));
  const listeners = Object.fromEntries(
    byDocument.map(([document, followers]) => [
      `${basename(dirname(document))}Written`,
      onDocumentWritten({ document, retry: true }, ({ data }) =>
        attemptEach(followers, ({ run }) =>
          run(backend(), { before: data?.before, after: data?.after }),
        ),
      ),
    ]),
  );

  return {
    ...callables,
    ...listeners,
    web: onRequest({ invoker: 'public' }, ({ path }, response) => {
      const { status, html } = pageAt(backend().links, path);
      response.status(status).set(PAGE_HEADERS).send(html);
    }),
    sweep: onSchedule(
      { schedule: 'every 5 minutes', memory: '1GiB', maxInstances: 1, timeoutSeconds: 290 },
      () => sweep(backend()),
    ),
  };
}
