import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';

import { dbOf, EVERYBODY_ELSE, kim, lee, oli, rem } from '@/__tests__/support/rules';
import { MAX_PHOTO_BASE64_LENGTH } from '@/core/profile/photo';

const photoUrl = `photos/${randomUUID()}`;
const PHOTO = { ownerId: 'kim', jpegBase64: '/9j/4AAQ' };

function saveKimsPhoto(fields = {}) {
  const db = dbOf(kim);
  return writeBatch(db)
    .set(doc(db, photoUrl), { ...PHOTO, ...fields })
    .update(doc(db, 'users/kim'), { photoUrl })
    .commit();
}

test.each([
  ['a forged owner', { ownerId: 'lee' }],
  ['an unknown field', { caption: 'Me' }],
  ['an oversized image', { jpegBase64: '/9j/'.padEnd(MAX_PHOTO_BASE64_LENGTH + 1, 'A') }],
  ['anything but a JPEG', { jpegBase64: 'PHN2Zz4=' }],
])('a photo with %s is refused', (_, fields) => assertFails(saveKimsPhoto(fields)));

test('a photo of the largest size is saved', () =>
  assertSucceeds(saveKimsPhoto({ jpegBase64: '/9j/'.padEnd(MAX_PHOTO_BASE64_LENGTH, 'A') })));

test('a photo that the profile does not use is refused', () =>
  assertFails(setDoc(doc(dbOf(kim), photoUrl), PHOTO)));

describe('a saved photo', () => {
  beforeEach(() => saveKimsPhoto());

  test('is read by any member who has its id', () =>
    assertSucceeds(getDoc(doc(dbOf(oli), photoUrl))));

  test('is not read signed out', () => assertFails(getDoc(doc(dbOf(null), photoUrl))));

  test('is not read by a removed member', () => assertFails(getDoc(doc(dbOf(rem), photoUrl))));

  test('is never listed', () => assertFails(getDocs(collection(dbOf(kim), 'photos'))));

  test('cannot become a colleague’s photo', () =>
    assertFails(updateDoc(doc(dbOf(lee), 'users/lee'), { photoUrl })));

  test('is not left behind by the profile', () =>
    assertFails(updateDoc(doc(dbOf(kim), 'users/kim'), { photoUrl: null })));

  test('goes together with its place in the profile', () => {
    const db = dbOf(kim);
    const removal = writeBatch(db)
      .delete(doc(db, photoUrl))
      .update(doc(db, 'users/kim'), { photoUrl: null });
    return assertSucceeds(removal.commit());
  });

  test('is deleted by its owner', () => assertSucceeds(deleteDoc(doc(dbOf(kim), photoUrl))));

  test.each(EVERYBODY_ELSE)('is not deleted by %s', (_, other) =>
    assertFails(deleteDoc(doc(dbOf(other()), photoUrl))),
  );
});
