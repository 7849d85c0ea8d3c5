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

describe.each(['ratingNotes', 'heldRatings', 'lowRatingTallies', 'flags'])('%s', (path) => {
  beforeEach(() => rateLow(kim, lee, 3));

  test('are read by neither the rater, the subject nor an admin', async () => {
    const admin = await server.addMember({ isAdmin: true });

    for (const member of [kim, lee, admin]) await assertFails(getDoc(await firstIn(path, member)));
  });

  test('cannot be deleted by their subject', async () =>
    assertFails(deleteDoc(await firstIn(path, lee))));
});
