import { createInterface } from 'node:readline/promises';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { Refusal } from '@/core/refusal';

import { say } from './terminal';

type Access = { projectId: string; needsConsent: boolean };

async function askConsent(projectId: string): Promise<void> {
  if (!process.stdin.isTTY) {
    throw new Refusal('failed-precondition', `Add --yes to change ${projectId} from a script.`);
  }
  const prompt = createInterface(process.stdin, process.stdout);
  const answer = await prompt.question(`Change ${projectId}? (y/N) `);
  prompt.close();
  if (!/^y(es)?$/i.test(answer.trim())) {
    throw new Refusal('failed-precondition', 'Nothing was changed.');
  }
}

/** Names the project, and asks before a change to a live one. */
export async function openProject({ projectId, needsConsent }: Access): Promise<Firestore> {
  const emulator = process.env.FIRESTORE_EMULATOR_HOST;
  say(`Project: ${projectId} (${emulator ? `emulator at ${emulator}` : 'LIVE'})`);

  // Google's libraries otherwise probe for a cloud metadata server, even for an emulator.
  if (emulator) process.env.METADATA_SERVER_DETECTION = 'none';
  else if (needsConsent) await askConsent(projectId);

  return getFirestore(initializeApp({ projectId }));
}
