import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';

import { dbOf, EVERY_WRITE, EVERYBODY_ELSE, kim, rem } from '@/__tests__/support/rules';
import { server } from '@/__tests__/support/server';
import { aPost } from '@/dev/testing/slots';

describe.each(['slots', 'repeats'])('%s', (path) => {
  let stored;

  const seenBy = (member, id = stored.id) => doc(dbOf(member), path, id);
  const listOwn = (member) =>
    getDocs(query(collection(dbOf(member), path), where('userId', '==', member.id)));

  beforeEach(async () => {
    await server.call(kim, 'postSlots', aPost({ repeats: true }));
    [stored] = await server.list(path);
  });

  test('the owner lists their own', () => assertSucceeds(listOwn(kim)));

  test('a removed member does not', () => assertFails(listOwn(rem)));

  test.each(EVERYBODY_ELSE)('%s cannot read one', (_, other) =>
    assertFails(getDoc(seenBy(other()))),
  );

  test('nobody lists them all', () => assertFails(getDocs(collection(dbOf(kim), path))));

  test.each(EVERY_WRITE)('not even the owner can %s one', (_, write) =>
    assertFails(write(seenBy(kim), stored)),
  );
});
