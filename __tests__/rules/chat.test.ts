import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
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

import { dbOf, kim, lee, oli, rem } from '@/__tests__/support/rules';
import { server } from '@/__tests__/support/server';
import { MAX_MESSAGE_LENGTH, readMarkId } from '@/core/model/message';
import { aText } from '@/dev/testing/messages';

const SHUT_OUT = [
  ['a colleague who is not in the match', () => lee],
  ['a removed member of the match', () => rem],
  ['somebody signed out', () => null],
];

let match;

beforeEach(async () => {
  match = await server.addMatch([kim, oli, rem]);
});

const matchSeenBy = (member) => doc(dbOf(member), 'matches', match.id);
const chatSeenBy = (member) => collection(matchSeenBy(member), 'messages');

describe('matches', () => {
  const kimsMatchesSeenBy = (member) =>
    getDocs(
      query(collection(dbOf(member), 'matches'), where('memberIds', 'array-contains', kim.id)),
    );

  test('a member lists their own', () => assertSucceeds(kimsMatchesSeenBy(kim)));

  describe.each(SHUT_OUT)('%s', (_, other) => {
    test('cannot read the match', () => assertFails(getDoc(matchSeenBy(other()))));

    test('cannot list Kim’s matches', () => assertFails(kimsMatchesSeenBy(other())));

    test('cannot list the chat', () => assertFails(getDocs(chatSeenBy(other()))));

    test('cannot read a message', () =>
      assertFails(getDoc(doc(chatSeenBy(other()), match.timeProposal.id))));
  });

  test.each([
    ['an acceptance', { 'timeProposal.acceptedBy': ['kim', 'oli'] }],
    ['a confirmation', { state: 'confirmed' }],
    ['a member', { memberIds: ['kim', 'lee'] }],
  ])('nobody forges %s', (_, change) => assertFails(updateDoc(matchSeenBy(kim), change)));

  test('nobody makes a match of their own', () =>
    assertFails(setDoc(doc(dbOf(kim), 'matches/own'), { ...match, id: 'own' })));

  test('nobody deletes one', () => assertFails(deleteDoc(matchSeenBy(kim))));
});

describe('messages', () => {
  async function send(member, fields = {}) {
    const own = { matchId: match.id, senderId: member?.id ?? kim.id, sentAt: serverTimestamp() };
    const message = aText({ ...own, ...fields });
    const ref = doc(chatSeenBy(member), message.id);
    await setDoc(ref, message);
    return ref;
  }

  test('nobody writes in a chat that all the others have left', async () => {
    await server.backend.db.doc(`matches/${match.id}`).update({ cards: { kim: match.cards.kim } });

    await assertFails(send(kim));
  });

  test('a partner reads what a member sent', async () => {
    const { id } = await send(kim, { body: 'Ramen?' });

    expect((await getDoc(doc(chatSeenBy(oli), id))).get('body')).toBe('Ramen?');
  });

  test('the longest message passes in any script', () =>
    assertSucceeds(send(kim, { body: '🍜'.repeat(100).padEnd(MAX_MESSAGE_LENGTH, '점') })));

  test.each(SHUT_OUT)('%s cannot write', (_, other) => assertFails(send(other())));

  test.each([
    ['a partner’s name', { senderId: 'oli' }],
    ['Noonish’s name', { senderId: 'system' }],
    ['a time of its own', { sentAt: Timestamp.fromMillis(0) }],
    ['the type of a system line', { type: 'system' }],
    ['a proposal in it', { payload: { time: '12:00' } }],
    ['another match’s id', { matchId: 'other' }],
    ['a field of its own', { acceptedBy: ['oli'] }],
    ['no text', { body: ' ' }],
    ['too much text', { body: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['an id that the server will need', { id: 'cancelled' }],
    ['an id like that of a proposal', { id: randomUUID() }],
  ])('a message with %s is refused', (_, fields) => assertFails(send(kim, fields)));

  test('not even its sender edits or deletes a message', async () => {
    const ref = await send(kim);

    await assertFails(send(kim, { id: ref.id, body: 'Edited' }));
    await assertFails(deleteDoc(ref));
  });

  test('a cancelled chat can only be read', async () => {
    match = await server.addMatch([kim, oli], {}, { state: 'cancelled' });

    await assertSucceeds(getDocs(chatSeenBy(kim)));
    await assertFails(send(kim));
  });

  test('nobody reads across chats', () =>
    assertFails(getDocs(collectionGroup(dbOf(kim), 'messages'))));
});

describe('read marks', () => {
  const markOf = (owner, member) => doc(dbOf(member), 'readMarks', readMarkId(owner.id, match.id));
  const mark = (owner, fields = {}) => ({
    userId: owner.id,
    matchId: match.id,
    readUpTo: 1,
    ...fields,
  });

  test('a member sets and moves their own', async () => {
    await assertSucceeds(setDoc(markOf(kim, kim), mark(kim)));
    await assertSucceeds(setDoc(markOf(kim, kim), mark(kim, { readUpTo: 2 })));
  });

  test('a partner cannot see how far a member has read', async () => {
    await setDoc(markOf(kim, kim), mark(kim));

    await assertFails(getDoc(markOf(kim, oli)));
  });

  test('a partner cannot write it, under either name', async () => {
    await assertFails(setDoc(markOf(kim, oli), mark(kim)));
    await assertFails(setDoc(markOf(kim, oli), mark(oli)));
  });

  test('nobody marks a chat that they are not in', () =>
    assertFails(setDoc(markOf(lee, lee), mark(lee))));

  test('a mark holds nothing else', () =>
    assertFails(setDoc(markOf(kim, kim), mark(kim, { note: 'Hi' }))));
});
