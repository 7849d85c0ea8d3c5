import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { dbOf, EVERYBODY_ELSE, kim, rem } from '@/__tests__/support/rules';
import { server } from '@/__tests__/support/server';

const PATH = 'notices/kim_paused';
const NOTICE = { userId: 'kim', payload: { id: 'paused', type: 'repeatPaused' }, read: false };

const ownIn = (path, member) =>
  getDocs(query(collection(dbOf(member), path), where('userId', '==', member.id)));

beforeEach(() => server.backend.db.doc(PATH).set(NOTICE));

test('a member lists their own notices', () => assertSucceeds(ownIn('notices', kim)));

test('a removed member does not', () => assertFails(ownIn('notices', rem)));

test.each(EVERYBODY_ELSE)('a notice is not read by %s', (_, other) =>
  assertFails(getDoc(doc(dbOf(other()), PATH))),
);

test('its owner marks it read', () =>
  assertSucceeds(updateDoc(doc(dbOf(kim), PATH), { read: true })));

test.each(EVERYBODY_ELSE)('it is not marked read by %s', (_, other) =>
  assertFails(updateDoc(doc(dbOf(other()), PATH), { read: true })),
);

test('its owner cannot pass it on to somebody else', () =>
  assertFails(updateDoc(doc(dbOf(kim), PATH), { read: true, userId: 'lee' })));

test('its owner cannot delete it, which would let a retry send it again', () =>
  assertFails(deleteDoc(doc(dbOf(kim), PATH))));

test('no member creates a notice', () =>
  assertFails(setDoc(doc(dbOf(kim), 'notices/kim_forged'), NOTICE)));

test('no member reads the record of emails', () => assertFails(ownIn('emails', kim)));
