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
import { DIETS } from '@/core/model/diet';
import { RADIUS_M } from '@/core/model/slot';
import { MAX_NAME_LENGTH, MAX_TITLE_LENGTH, profileSchema } from '@/core/profile/profileSchema';
import { MAX_TAG_LENGTH, MAX_TAGS } from '@/core/profile/tags';
import { MAX_UNITS_A_CHARACTER } from '@/core/text/characters';
import { aUser } from '@/dev/testing/fixtures';

const kimSeenBy = (member) => doc(dbOf(member), 'users/kim');

const longestText = (characters) => '👍🏽'.repeat(characters);
const tooLongText = (characters) => 'k'.repeat(characters * MAX_UNITS_A_CHARACTER + 1);

test('a member reads their own document', () => assertSucceeds(getDoc(kimSeenBy(kim))));

test.each(EVERYBODY_ELSE)('%s cannot read it', (_, other) =>
  assertFails(getDoc(kimSeenBy(other()))),
);

test.each(EVERYBODY_ELSE)('%s cannot edit it', (_, other) =>
  assertFails(updateDoc(kimSeenBy(other()), { displayName: 'Mallory' })),
);

test('nobody lists the members', () => assertFails(getDocs(collection(dbOf(kim), 'users'))));

test('a member saves the longest profile that the form allows', () => {
  const profile = profileSchema.parse({
    displayName: longestText(MAX_NAME_LENGTH),
    team: longestText(MAX_NAME_LENGTH),
    title: longestText(MAX_TITLE_LENGTH),
    photoUrl: null,
    tags: Array(MAX_TAGS).fill(longestText(MAX_TAG_LENGTH)),
  });

  return assertSucceeds(updateDoc(kimSeenBy(kim), profile));
});

test('a member changes their preferences', () =>
  assertSucceeds(
    updateDoc(kimSeenBy(kim), {
      defaultRadiusM: RADIUS_M.max,
      'notifications.email': false,
      pushToken: 'a',
    }),
  ));

test.each([...DIETS, null])('a member sets their diet to %s', (diet) =>
  assertSucceeds(updateDoc(kimSeenBy(kim), { diet })),
);

test.each([
  ['a forged role', { isAdmin: true }],
  ['a forged company', { companyId: 'other' }],
  ['a forged address', { email: 'boss@acme.test' }],
  ['a position', { lat: 1, lng: 2 }],
  ['the end of a ban', { bannedUntil: 1 }],
  ['a saved location', { savedPlaces: [{ id: 'far', name: 'Far', lat: 1, lng: 2 }] }],
  ['an absence', { absences: [{ from: '2027-01-11', to: '2027-01-12' }] }],
  ['an address to avoid', { avoidedAddresses: ['lee@acme.test'] }],
  ['the end of a profile’s lock', { profileLockedUntil: 1 }],
  ['an unknown field', { plan: 'premium' }],
  ['a deleted field', { tags: deleteField() }],
  ['the state of their email', { emailState: 'reminded' }],
  ['the date to confirm their email by', { confirmEmailBy: null }],
  ['the name of deleted accounts', { displayName: 'FORMER\u200b member.' }],
  ['a blank name', { displayName: '  ' }],
  ['an oversized name', { displayName: tooLongText(MAX_NAME_LENGTH) }],
  ['an oversized team', { team: tooLongText(MAX_NAME_LENGTH) }],
  ['an oversized title', { title: tooLongText(MAX_TITLE_LENGTH) }],
  [
    'an oversized last tag',
    { tags: Array(MAX_TAGS).fill('a').with(-1, tooLongText(MAX_TAG_LENGTH)) },
  ],
  ['too many tags', { tags: Array(MAX_TAGS + 1).fill('a') }],
  ['too small a radius', { defaultRadiusM: RADIUS_M.min - 1 }],
  ['too large a radius', { defaultRadiusM: RADIUS_M.max + 1 }],
  ['a toggle that is text', { 'notifications.email': 'yes' }],
  ['an unknown diet', { diet: 'fruit' }],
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
