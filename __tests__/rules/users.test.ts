import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';

import { dbOf, EVERYBODY_ELSE, kim, rem } from '@/__tests__/support/rules';
import { profileSchema } from '@/core/profile/profileSchema';
import { aUser } from '@/dev/testing/fixtures';

const kimSeenBy = (member) => doc(dbOf(member), 'users/kim');

test('a member reads their own document', () => assertSucceeds(getDoc(kimSeenBy(kim))));

test.each(EVERYBODY_ELSE)('%s cannot read it', (_, other) =>
  assertFails(getDoc(kimSeenBy(other()))),
);

test.each(EVERYBODY_ELSE)('%s cannot edit it', (_, other) =>
  assertFails(updateDoc(kimSeenBy(other()), { displayName: 'Mallory' })),
);

test('nobody lists the members', () => assertFails(getDocs(collection(dbOf(kim), 'users'))));

test('a member saves the longest profile that the form allows, in any script', () => {
  const profile = profileSchema.parse({
    displayName: '👍🏽'.repeat(40),
    team: '팀'.repeat(40),
    title: 'कि'.repeat(60),
    photoUrl: null,
    tags: [...'一二三四五'].map((letter) => letter.repeat(24)),
  });

  return assertSucceeds(updateDoc(kimSeenBy(kim), profile));
});

test('a member changes their preferences', () =>
  assertSucceeds(
    updateDoc(kimSeenBy(kim), {
      defaultRadiusM: 3000,
      'notifications.email': false,
      pushToken: 'a',
    }),
  ));

test.each([
  ['a forged role', { isAdmin: true }],
  ['a forged company', { companyId: 'other' }],
  ['a forged address', { email: 'boss@acme.test' }],
  ['a position', { lat: 1, lng: 2 }],
  ['the end of a ban', { bannedUntil: 1 }],
  ['an unknown field', { plan: 'premium' }],
  ['a deleted field', { tags: deleteField() }],
  ['a blank name', { displayName: '  ' }],
  ['an oversized name', { displayName: 'k'.repeat(161) }],
  ['an oversized last tag', { tags: ['a', 'b', 'c', 'd', 'e'.repeat(97)] }],
  ['a sixth tag', { tags: [...'abcdef'] }],
  ['a radius past 3 km', { defaultRadiusM: 3001 }],
  ['a toggle that is text', { 'notifications.email': 'yes' }],
  ['an unknown toggle', { 'notifications.sms': true }],
])('a member cannot write %s', (_, change) => assertFails(updateDoc(kimSeenBy(kim), change)));

test('a token alone cannot create a member', () => {
  const newcomer = aUser({ id: 'new' });

  return assertFails(setDoc(doc(dbOf(newcomer), 'users/new'), newcomer));
});

test('a member cannot delete their document', () => assertFails(deleteDoc(kimSeenBy(kim))));

test('a removed member can read that they were removed', () =>
  assertSucceeds(getDoc(doc(dbOf(rem), 'users/rem'))));

test.each([{ status: 'active' }, { displayName: 'Rem' }])(
  'a removed member cannot write %j',
  (change) => assertFails(updateDoc(doc(dbOf(rem), 'users/rem'), change)),
);
