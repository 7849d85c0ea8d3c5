import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { disableNetwork, enableNetwork, getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import { REGION } from '@/core/calls';
import { webUrlOf } from '@/core/links';

export type Firebase = { auth: Auth; db: Firestore; functions: Functions; webUrl: string };

export function connectFirebase(app: FirebaseApp, persistence: Persistence): Firebase {
  return {
    auth: initializeAuth(app, { persistence }),
    db: getFirestore(app),
    functions: getFunctions(app, REGION),
    webUrl: webUrlOf(app.options.projectId ?? ''),
  };
}

/** Firestore can't see a phone's connection, and left alone it waits up to a minute to retry. */
export async function reconnect({ db }: Firebase, isOnline: boolean): Promise<void> {
  // The SDK queues these in the order of the calls, so a later change can't come between them.
  await Promise.all([disableNetwork(db), isOnline && enableNetwork(db)]);
}
