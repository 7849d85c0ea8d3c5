import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import { dbOf, EVERYBODY_ELSE, kim, lee, rem } from '@/__tests__/support/rules';
import { server } from '@/__tests__/support/server';

let match;

beforeEach(async () => {
  match = await server.addMatch([kim, lee, rem]);
});

function writeBlock(writer, fields = {}, id?) {
  const block = {
    blockerId: 'kim',
    blockedId: 'lee',
    matchId: match.id,
    createdAt: serverTimestamp(),
    ...fields,
  };
  return setDoc(doc(dbOf(writer), 'blocks', id ?? `${block.blockerId}_${block.blockedId}`), block);
}

const blockSeenBy = (member) => doc(dbOf(member), 'blocks/kim_lee');
const listWhere = (member, field) =>
  getDocs(query(collection(dbOf(member), 'blocks'), where(field, '==', member.id)));

test('a member blocks somebody they were matched with', () => assertSucceeds(writeBlock(kim)));

test.each([
  ['on a stranger', { blockedId: 'oli' }],
  ['on oneself', { blockedId: 'kim' }],
  ['in the name of another', { blockerId: 'lee', blockedId: 'kim' }],
  ['that is backdated', { createdAt: Timestamp.fromMillis(0) }],
  ['with a field of the server', { formerIds: ['oli'] }],
])('a block %s is refused', (_, fields) => assertFails(writeBlock(kim, fields)));

test('a block under the id of another pair is refused', () =>
  assertFails(writeBlock(kim, {}, 'lee_oli')));

test('a removed member cannot block', () => assertFails(writeBlock(rem, { blockerId: 'rem' })));

describe('a block that stands', () => {
  beforeEach(() => writeBlock(kim));

  test('is listed for the blocker', () => assertSucceeds(listWhere(kim, 'blockerId')));

  test('is lifted by the blocker', () => assertSucceeds(deleteDoc(blockSeenBy(kim))));

  test('cannot be edited', () => assertFails(updateDoc(blockSeenBy(kim), { blockedId: 'oli' })));

  test('cannot be read by the blocked member', () => assertFails(getDoc(blockSeenBy(lee))));

  test('cannot be found by the blocked member', () => assertFails(listWhere(lee, 'blockedId')));

  test.each(EVERYBODY_ELSE)('cannot be lifted by %s', (_, other) =>
    assertFails(deleteDoc(blockSeenBy(other()))),
  );
});

test('asking for a block that does not exist is refused too, so a refusal tells nothing', () =>
  assertFails(getDoc(blockSeenBy(lee))));
