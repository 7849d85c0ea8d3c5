import { assertFails } from '@firebase/rules-unit-testing';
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

import { dbOf, EVERYBODY_ELSE, kim, lee } from '@/__tests__/support/rules';
import { server } from '@/__tests__/support/server';
import { rateLow } from '@/functions/src/ratings/__tests__/meals';

async function firstIn(path, member) {
  const [{ id }] = await server.list(path);
  return doc(dbOf(member), path, id);
}

describe('a rating', () => {
  beforeEach(() => rateLow(kim, lee, 1));

  test('is found by its rater', async () => {
    const own = query(collection(dbOf(kim), 'ratings'), where('raterId', '==', 'kim'));

    expect((await getDocs(own)).size).toBe(1);
  });

  test.each(EVERYBODY_ELSE)('is not read by %s', async (_, other) =>
    assertFails(getDoc(await firstIn('ratings', other()))),
  );

  test('cannot be changed', async () =>
    assertFails(updateDoc(await firstIn('ratings', kim), { stars: 5 })));

  test('cannot be deleted to rate again', async () =>
    assertFails(deleteDoc(await firstIn('ratings', kim))));

  test('cannot be written past the server', () =>
    assertFails(setDoc(doc(dbOf(kim), 'ratings/mine'), { raterId: 'kim', stars: 1 })));
});

describe('notes, held ratings, tallies and flags', () => {
  const PATHS = ['ratingNotes', 'heldRatings', 'lowRatingTallies', 'flags'];

  beforeEach(() => rateLow(kim, lee, 3));

  test.each([
    ['the rater', () => kim],
    ['their subject', () => lee],
    ['a company admin', () => server.addMember({ isAdmin: true })],
  ])('are not read by %s', async (_, reader) => {
    const member = await reader();

    for (const path of PATHS) await assertFails(getDoc(await firstIn(path, member)));
  });

  test('cannot be deleted by their subject', async () => {
    for (const path of PATHS) await assertFails(deleteDoc(await firstIn(path, lee)));
  });
});
