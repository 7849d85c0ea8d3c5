import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { askConsent, say } from './terminal';

type Access = { projectId: string; needsConsent: boolean };

/** Names the project, and asks before a change to a live one. */
export async function openProject({ projectId, needsConsent }: Access): Promise<Firestore> {
  const emulator = process.env.FIRESTORE_EMULATOR_HOST;
  say(`Project: ${projectId} (${emulator ? `emulator at ${emulator}` : 'LIVE'})`);

  // Google's libraries otherwise probe for a cloud metadata server, even for an emulator.
  if (emulator) process.env.METADATA_SERVER_DETECTION = 'none';
  else if (needsConsent) await askConsent(projectId);

  return getFirestore(initializeApp({ projectId }));
}
