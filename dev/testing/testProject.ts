import { randomUUID } from 'node:crypto';

import { invariant } from 'es-toolkit';

import { createLocalBackend } from '@/dev/backend/localBackend';
import { emulatorPorts, LOOPBACK } from '@/dev/ports';

/** An empty project in the emulators, which the functions emulator doesn't serve. */
export function openTestProject() {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;

  async function erase(port: number, what: string) {
    const url = `http://${LOOPBACK}:${port}/emulator/v1/projects/${projectId}/${what}`;
    const response = await fetch(url, { method: 'DELETE' });
    invariant(response.ok, await response.text());
  }

  return {
    projectId,
    backend: createLocalBackend(projectId),
    empty: () =>
      Promise.all([
        erase(emulatorPorts.firestore, 'databases/(default)/documents'),
        erase(emulatorPorts.auth, 'accounts'),
      ]),
  };
}
