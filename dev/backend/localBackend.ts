import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { emulatorPorts, localFunctionUrl, LOOPBACK, ports, PROJECT_ID } from '@/dev/ports';
import { createInboxPush } from '@/functions/src/notices/inboxPush';
import type { Backend } from '@/functions/src/platform/backend';
import { createSmtpMailer } from '@/functions/src/platform/mailer';

import { retryLostLocks } from './retryLostLocks';

/** The backend on the emulators and the local mailbox. */
export function createLocalBackend(projectId = PROJECT_ID): Backend {
  // The Admin SDK takes the emulators' addresses from the environment alone.
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${emulatorPorts.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${emulatorPorts.auth}`;

  const app = initializeApp({ projectId }, randomUUID());
  const db = getFirestore(app);
  retryLostLocks(db);
  return {
    db,
    auth: getAuth(app),
    mailer: createSmtpMailer(
      `smtp://${LOOPBACK}:${ports.smtp}?requireTLS=false`,
      'Noonish <hello@noonish.test>',
    ),
    links: { webUrl: localFunctionUrl('web'), appUrl: `http://localhost:${ports.expo}/` },
    push: createInboxPush(db, Date.now),
    hashKey: 'a key for the emulators',
    now: Date.now,
  };
}
