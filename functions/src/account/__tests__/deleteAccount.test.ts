import { flatMapAsync } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { geohashForLocation } from 'geofire-common';

import { server } from '@/__tests__/support/server';
import { DAY } from '@/core/time/durations';
import { addListed } from '@/dev/testing/directory';
import { aSlot } from '@/dev/testing/fixtures';
import { addTexts } from '@/dev/testing/messages';
import { keepLastMessage } from '@/functions/src/chat/lastMessage';
import { createInboxPush } from '@/functions/src/notices/inboxPush';

const ZELDA = {
  id: 'leaver',
  email: 'zq@acme.test',
  displayName: 'Zelda Quist',
  team: 'Cartography',
  title: 'Surveyor',
  photoUrl: 'photos/portrait',
  pushToken: 'her-phone',
  lat: 60.170987,
  lng: 24.944654,
};
const JPEG = '/9j/herface';
const NOTE = 'A private note';

let zelda, lee, lunch, upcoming;

/** A lunch with all that can happen in one, then its rating, a report and a block. */
async function haveLunch() {
  const { db } = server.backend;
  const { id: matchId } = lunch;
  await server.call(zelda, 'proposePlace', {
    matchId,
    proposalId: 'p',
    place: { name: 'Canteen' },
  });
  await server.call(zelda, 'startLadder', { matchId, resultId: 'l', roles: ['pays', 'books'] });
  await addTexts(db, lunch, [
    [lee, 'Hello'],
    [zelda, 'See you there'],
  ]);
  await keepLastMessage(server.backend, matchId);
  await db.doc(`readMarks/leaver_${matchId}`).set({ userId: 'leaver', matchId, readUpTo: 1 });

  server.clock.now += DAY;
  await server.call(zelda, 'rateMatch', {
    matchId,
    clientId: 'c',
    stars: 2,
    meetAgain: false,
    note: NOTE,
    aboutId: null,
  });
  await server.call(zelda, 'reportMember', {
    reportId: 'r',
    matchId,
    userId: 'lee',
    messageId: null,
    reason: 'spam',
    note: '',
  });
  await db
    .doc('blocks/leaver_oli')
    .set({ blockerId: 'leaver', blockedId: 'oli', matchId, createdAt: Timestamp.now() });
}

beforeEach(async () => {
  const { db, auth, now } = server.backend;
  lee = await server.addMember({ id: 'lee' });
  [zelda] = await addListed(db, [ZELDA]);
  await auth.createUser({ uid: zelda.id });
  await db.doc(ZELDA.photoUrl).set({ ownerId: zelda.id, jpegBase64: JPEG });

  await server.call(zelda, 'requestAdminRights', { companyName: 'Acme', role: ZELDA.title });

  lunch = await server.addMatch([zelda, lee]);
  await haveLunch();
  upcoming = await server.addMatch([zelda, lee], { date: '2027-01-14' });
  await server.call(zelda, 'postSlots', {
    seriesId: 's',
    settings: aSlot(zelda),
    weekdays: [5],
    repeats: true,
  });
  await createInboxPush(db, now).send(zelda.id, { id: 'n', type: 'matched', matchId: upcoming.id });
});

const deleteAccount = (erasesMessages = false) =>
  server.call(zelda, 'deleteAccount', { erasesMessages });

/** Every document with its path, in whatever collections there are, however deep. */
async function everythingUnder(parent): Promise<string[]> {
  const refs = await flatMapAsync(await parent.listCollections(), (docs) => docs.listDocuments());
  return flatMapAsync(refs, async (ref) => [
    `${ref.path} ${JSON.stringify((await ref.get()).data())}`,
    ...(await everythingUnder(ref)),
  ]);
}

async function tracesOfZelda() {
  const { id: _, ...personal } = ZELDA;
  const traces = [
    ...Object.values(personal),
    geohashForLocation([ZELDA.lat, ZELDA.lng]),
    JPEG,
    NOTE,
  ];
  const documents = await everythingUnder(server.backend.db);
  return documents.filter((document) => traces.some((trace) => document.includes(`${trace}`)));
}

async function textsOfLunch() {
  const messages = await server.list(`matches/${lunch.id}/messages`);
  return messages.filter(({ type }) => type === 'text').map(({ body }) => body);
}

/** Begins a deletion that fails when it comes to the given collection. */
async function interruptDeletionAt(name, erasesMessages = false) {
  const { db } = server.backend;
  const open = db.collection.bind(db);
  const spy = jest.spyOn(db, 'collection').mockImplementation((path) => {
    if (path === name) throw new Error('Cut short');
    return open(path);
  });
  await expect(deleteAccount(erasesMessages)).rejects.toThrow('Cut short');
  spy.mockRestore();
}

test('nothing personal is left anywhere in the database', async () => {
  expect(await tracesOfZelda()).not.toEqual([]);

  await deleteAccount();

  expect(await tracesOfZelda()).toEqual([]);
});

test('their repeats, notices, read marks and blocks go', async () => {
  await deleteAccount();

  expect(await flatMapAsync(['repeats', 'notices', 'readMarks', 'blocks'], server.list)).toEqual(
    [],
  );
});

test('the Auth user goes', async () => {
  await deleteAccount();

  await expect(server.backend.auth.getUser(zelda.id)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('the partner in an upcoming match gets their slot back', async () => {
  await deleteAccount();

  expect(await server.read(`slots/${upcoming.slotIds[1]}`)).toMatchObject({ state: 'open' });
});

test('stars and reports stay, without their author', async () => {
  await deleteAccount();

  expect(await server.list('ratings')).toMatchObject([{ stars: 2, raterId: null }]);
  expect(await server.list('reports')).toMatchObject([{ reason: 'spam', reporterId: null }]);
});

test('their messages stay', async () => {
  await deleteAccount();

  expect(await textsOfLunch()).toContain('See you there');
});

test('their messages go if they ask, from the preview too', async () => {
  await deleteAccount(true);

  expect(await textsOfLunch()).toEqual(['Hello']);
  expect((await server.read(`matches/${lunch.id}`)).lastMessage.body).toBe('Hello');
});

test.each(['photos', 'formerMembers'])(
  'a retry finishes what was cut short at %s',
  async (name) => {
    await interruptDeletionAt(name);

    await deleteAccount();

    expect(await tracesOfZelda()).toEqual([]);
  },
);

test('the sweep finishes it too, with the choice that was made', async () => {
  await interruptDeletionAt('slots', true);

  await server.sweep();

  expect(await tracesOfZelda()).toEqual([]);
  expect(await textsOfLunch()).toEqual(['Hello']);
});

test('a retry after the end succeeds', async () => {
  await deleteAccount();

  await expect(deleteAccount()).resolves.toBeUndefined();
});
