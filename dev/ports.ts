import { mapValues } from 'es-toolkit';

import { REGION } from '@/core/calls';

/** A `demo-` project exists only in the emulators. */
export const PROJECT_ID = 'demo-noonish';

export const LOOPBACK = '127.0.0.1';

const shift = Number(process.env.EXPO_PUBLIC_PORT_SHIFT ?? 0);
const shifted = (port: number) => port + shift;

export const emulatorPorts = mapValues(
  {
    auth: 9099,
    firestore: 8080,
    functions: 5001,
    hub: 4400,
    logging: 4500,
    eventarc: 9299,
    tasks: 9499,
  },
  shifted,
);

export const ports = mapValues(
  { firestoreSocket: 9150, smtp: 2525, mailbox: 8025, expo: 8081 },
  shifted,
);

export function localFunctionUrl(name: string, host = LOOPBACK): string {
  return `http://${host}:${emulatorPorts.functions}/${PROJECT_ID}/${REGION}/${name}`;
}
