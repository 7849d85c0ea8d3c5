import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  initializeFirestore,
  type FirestoreSettings,
} from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { connectFirebase, type Firebase } from '@/services/firebase/connection';

import { emulatorPorts, localFunctionUrl, LOOPBACK, PROJECT_ID } from './ports';

type Options = {
  persistence: Persistence;
  host?: string;
  appName?: string;
  firestore?: FirestoreSettings;
};

export const SUPPORT_EMAIL = 'support@noonish.test';

export function connectToEmulators({
  persistence,
  host = LOOPBACK,
  appName,
  firestore = {},
}: Options): Firebase {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  initializeFirestore(app, firestore);
  const firebase = connectFirebase(app, persistence);
  connectAuthEmulator(firebase.auth, `http://${host}:${emulatorPorts.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.db, host, emulatorPorts.firestore);
  connectFunctionsEmulator(firebase.functions, host, emulatorPorts.functions);
  return { ...firebase, webUrl: localFunctionUrl('web', host) };
}
