import { Timestamp } from 'firebase-admin/firestore';

import { server } from '@/__tests__/support/server';
import { DONE_AFTER_MS } from '@/core/model/match';
import { finishMatches } from '@/functions/src/matches/finishMatches';
import { announceMessage } from '@/functions/src/notices/announce';
import { createInboxPush } from '@/functions/src/notices/inboxPush';

let backend, match;

beforeEach(async () => {
  const { db, now } = server.backend;
  backend = { ...server.backend, push: createInboxPush(db, now) };
  const members = [await server.addMember({ id: 'kim' }), await server.addMember({ id: 'lee' })];
  match = await server.addMatch(members, {}, { state: 'confirmed' });
});

const update = (path, fields) => backend.db.doc(path).update(fields);

async function deliver(event) {
  const messages = await server.list(`matches/${match.id}/messages`);
  const after = messages.find(({ payload }) => payload.event === event);
  await announceMessage(backend, { after });
}

function post(fields = {}) {
  const message = {
    id: 'message',
    matchId: match.id,
    senderId: 'kim',
    type: 'text',
    sentAt: Timestamp.now(),
    ...fields,
  };
  return announceMessage(backend, { after: message });
}

const systemLine = (event) => ({ type: 'system', senderId: 'system', payload: { event } });

const EVENTS = {
  matched: () => deliver('matched'),
  message: () => post(),
  confirmed: () => post(systemLine('confirmed')),
  cancelled: async () => {
    await server.call({ id: 'kim' }, 'cancelMatch', { matchId: match.id });
    await deliver('cancelled');
  },
  rate: () => finishMatches({ ...backend, now: () => match.meetsAt + DONE_AFTER_MS }, Infinity),
};

const notifiedIds = async () => (await server.list('notices')).map(({ userId }) => userId);

describe.each([
  ['matched', 'matches', ['kim', 'lee']],
  ['message', 'messages', ['lee']],
  ['confirmed', 'plans', ['kim', 'lee']],
  ['cancelled', 'plans', ['lee']],
  ['rate', 'ratings', ['kim', 'lee']],
])('the %s notice', (type, toggle, audience) => {
  test(`reaches ${audience.join(' and ')} once, though its event runs twice`, async () => {
    await EVENTS[type]();
    await EVENTS[type]();

    expect(await server.list('notices')).toMatchObject(
      audience.map((userId) => ({ userId, payload: { type, matchId: match.id } })),
    );
  });

  test(`obeys the ${toggle} toggle`, async () => {
    await update('users/lee', { [`notifications.${toggle}`]: false });

    await EVENTS[type]();

    expect(await notifiedIds()).not.toContain('lee');
  });
});

test('a retry does not make a read notice unread', async () => {
  await EVENTS.cancelled();
  await update(`notices/lee_${match.id}_cancelled`, { read: true });

  await EVENTS.cancelled();

  expect(await server.list('notices')).toMatchObject([{ read: true }]);
});

test('a replaced plan is announced anew', async () => {
  await post({ id: 'first', ...systemLine('confirmed') });
  await post({ id: 'second', ...systemLine('confirmed') });

  expect(await notifiedIds()).toEqual(['kim', 'kim', 'lee', 'lee']);
});

test('a notice to rate that fails is sent by the next sweep', async () => {
  jest.spyOn(backend.push, 'send').mockRejectedValueOnce(new Error('Unavailable'));
  await expect(EVENTS.rate()).rejects.toThrow('failed');

  await EVENTS.rate();

  expect(await notifiedIds()).toEqual(['kim', 'lee']);
});

test('a blocked sender’s message is not announced', async () => {
  await backend.db.doc('blocks/lee_kim').set({ blockerId: 'lee', blockedId: 'kim' });

  await post();

  expect(await notifiedIds()).toEqual([]);
});

test('a removed member hears nothing', async () => {
  await update('users/lee', { status: 'removed' });

  await EVENTS.matched();

  expect(await notifiedIds()).toEqual(['kim']);
});

test('a match that is cancelled before its event runs is not announced as new', async () => {
  await update(`matches/${match.id}`, { state: 'cancelled' });

  await EVENTS.matched();

  expect(await notifiedIds()).toEqual([]);
});

test('one failed push stops no other push and no email', async () => {
  jest.spyOn(backend.push, 'send').mockRejectedValueOnce(new Error('Unavailable'));

  await expect(EVENTS.confirmed()).rejects.toThrow('failed');

  expect(await notifiedIds()).toHaveLength(1);
  expect(server.mailer.sent).toHaveLength(2);
});

test('a mail server that is down stops no push', async () => {
  server.mailer.isDown = true;

  await expect(EVENTS.confirmed()).rejects.toThrow('failed');

  expect(await notifiedIds()).toEqual(['kim', 'lee']);
});

test.each(['message', 'rate'])('the %s notice makes no email at once', async (type) => {
  await EVENTS[type]();

  expect(server.mailer.sent).toEqual([]);
});
