import { randomUUID } from 'node:crypto';

import { inMemoryPersistence } from 'firebase/auth';

import { connectToEmulators } from '@/dev/emulatorConnection';
import type { Backend } from '@/functions/src/platform/backend';
import type { Firebase } from '@/services/firebase/connection';
import { startSession } from '@/services/repositories/auth';

/** The connection that this member's phone would have: the real calls, under the real rules. */
export async function signedInAs({ auth }: Backend, userId: string): Promise<Firebase> {
  const firebase = connectToEmulators({ persistence: inMemoryPersistence, appName: randomUUID() });
  await startSession(firebase, await auth.createCustomToken(userId));
  return firebase;
}
