// What release 1.0.1 (commit 3e429b5) stored. Its own handlers, triggers and app made the two JSON
// files, so they are never edited.
//
// Kim is an admin, and the phone is hers. She repeats lunch from Tuesday to Thursday, has a
// confirmed plan with Lee on 12 January, deleted the 13th, cancelled the 14th and is away on the
// 20th and 21st. Her lunch with Lee on the 8th is not rated yet. Max is banned and flagged, and Noa
// has blocked him. Oli was removed and then deleted his account. Pia's deletion is under way.

import { cloneDeepWith } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';

import { writeInBatches } from '@/functions/src/platform/writeInBatches';

import documents from './firestore.json';

export const CAPTURED_AT = Date.parse('2027-01-11T12:31+02:00');

const PATHS = Object.keys(documents);

const storedIn = (collection) =>
  PATHS.filter((path) => new RegExp(`^${collection}/[^/]+$`).test(path)).map(
    (path) => documents[path],
  );

export const memberNamed = (name) =>
  storedIn('users').find(({ displayName }) => displayName === name);

export const matchOn = (date) => storedIn('matches').find((match) => match.date === date);

const withTimestamps = (doc) =>
  cloneDeepWith(doc, (value) =>
    value?.timestampMs ? Timestamp.fromMillis(value.timestampMs) : undefined,
  );

export function loadDocuments(db) {
  return writeInBatches(db, PATHS, (batch, path) =>
    batch.set(db.doc(path), withTimestamps(documents[path])),
  );
}
