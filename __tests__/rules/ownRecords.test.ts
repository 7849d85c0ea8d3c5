import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';

import { dbOf, EVERY_WRITE, EVERYBODY_ELSE, kim } from '@/__tests__/support/rules';
import { server } from '@/__tests__/support/server';

describe.each([
  ['calendarEntries', 'userId'],
  ['missedMeals', 'reporterId'],
])('%s', (path, ownerField) => {
  const record = { [ownerField]: 'kim' };

  beforeEach(() => server.backend.db.doc(`${path}/own`).set(record));

  test('are listed by their owner', () =>
    assertSucceeds(getDocs(query(collection(dbOf(kim), path), where(ownerField, '==', 'kim')))));

  test.each(EVERYBODY_ELSE)('are not read by %s', (_, other) =>
    assertFails(getDoc(doc(dbOf(other()), path, 'own'))),
  );

  test.each(EVERY_WRITE)('are not for their owner to %s', (_, write) =>
    assertFails(write(doc(dbOf(kim), path, 'own'), record)),
  );
});

test('a sender cannot watch the check on their message', async () => {
  await server.backend.db.doc('unreadChecks/own').set({ senderId: 'kim' });

  await assertFails(getDoc(doc(dbOf(kim), 'unreadChecks/own')));
});
