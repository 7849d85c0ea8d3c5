import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, setDoc, setLogLevel } from 'firebase/firestore';

import { emulatorPorts, LOOPBACK } from '@/dev/ports';

import { project, server } from './server';

/** Kim and Lee work at one company and Oli at another. Rem was removed, and still has a token. */
export let kim, lee, oli, rem;

let environment;

/** Firestore as the app of this member sees it, or as somebody who is signed out for null. */
export function dbOf(member) {
  const context = member
    ? environment.authenticatedContext(member.id)
    : environment.unauthenticatedContext();
  return context.firestore();
}

/** Rows for `test.each`: everybody but Kim. */
export const EVERYBODY_ELSE = [
  ['a colleague', () => lee],
  ['an outsider', () => oli],
  ['somebody signed out', () => null],
];

// The SDK warns of each refused write, and here those are the point.
setLogLevel('error');

beforeAll(async () => {
  environment = await initializeTestEnvironment({
    projectId: project.projectId,
    firestore: {
      host: LOOPBACK,
      port: emulatorPorts.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
});

beforeEach(async () => {
  [kim, lee, oli, rem] = await Promise.all([
    server.addMember({ id: 'kim' }),
    server.addMember({ id: 'lee' }),
    server.addMember({ id: 'oli', companyId: 'other' }),
    server.addMember({ id: 'rem', status: 'removed' }),
  ]);
});

afterAll(() => environment.cleanup());

/** Rows for `test.each`: every way to change a collection, given one of its documents. */
export const EVERY_WRITE = [
  ['create', (ref, data) => setDoc(doc(ref.parent, 'new'), { ...data, id: 'new' })],
  ['replace', (ref, data) => setDoc(ref, data)],
  ['delete', (ref) => deleteDoc(ref)],
];
