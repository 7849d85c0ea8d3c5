import { server } from '@/__tests__/support/server';
import { DAY } from '@/core/time/durations';
import { findOrCreateUser } from '@/functions/src/signIn/findOrCreateUser';

import { admin } from './operator';

let kim, lee;

beforeEach(async () => {
  kim = await server.addMember({ id: 'kim' });
  lee = await server.addMember({ id: 'lee' });
});

async function reportLee() {
  const { id: matchId } = await server.addMatch([kim, lee]);
  const subject = { reportId: 'r1', matchId, userId: 'lee', messageId: null };
  await server.call(kim, 'reportMember', { ...subject, reason: 'noShow', note: '' });
}

async function rateLeeLow(date) {
  const { id: matchId } = await server.addMatch([kim, lee], { date });
  const rating = { stars: 1, meetAgain: false, note: `Rude on ${date}`, aboutId: null };
  await server.call(kim, 'rateMatch', { matchId, clientId: 'c', ...rating });
}

const deleteLee = () => server.call(lee, 'deleteAccount', { erasesMessages: false });
const statusAtSignIn = async () => (await findOrCreateUser(server.backend, lee.email)).status;

test('what members wrote cannot act on the terminal', async () => {
  await server.backend.db.doc('users/lee').update({ displayName: '\u001b[2JLee' });
  await reportLee();

  expect(await admin('reports', 'list')).toContain('lee@acme.test (active) \\u{1b}[2JLee');
});

test('a resolved report leaves the list', async () => {
  await reportLee();

  await admin('reports', 'resolve', 'r1');

  expect(await admin('reports', 'list')).toBe('There are none.');
});

test('a held rating is listed with its note', async () => {
  await rateLeeLow('2027-01-04');

  expect(await admin('ratings', 'list')).toContain('1 of 5: Rude on 2027-01-04');
});

test('a flag names the new account of somebody who deleted theirs', async () => {
  for (const date of ['2027-01-04', '2027-01-05', '2027-01-06']) await rateLeeLow(date);
  await deleteLee();
  await findOrCreateUser(server.backend, lee.email);

  expect(await admin('flags', 'list')).toContain('lee@acme.test (active)');
});

test('a deleted account can be suspended by its id', async () => {
  await deleteLee();

  await admin('member', 'suspend', 'lee');

  expect(await statusAtSignIn()).toBe('suspended');
});

test('an open report still leads to somebody who has deleted two accounts', async () => {
  await reportLee();
  await deleteLee();
  lee = await findOrCreateUser(server.backend, lee.email);
  await deleteLee();
  server.clock.now += 31 * DAY;
  await server.sweep();

  await admin('member', 'suspend', 'lee');

  expect(await statusAtSignIn()).toBe('suspended');
});

test('reinstating lifts a suspension', async () => {
  await admin('member', 'suspend', lee.email);

  await admin('member', 'reinstate', lee.email);

  expect(await statusAtSignIn()).toBe('active');
});

test('reinstating lifts no removal', async () => {
  await server.addMember({ id: 'lee', status: 'removed', removedAt: server.clock.now });
  await admin('member', 'suspend', lee.email);

  await admin('member', 'reinstate', lee.email);

  expect(await statusAtSignIn()).toBe('removed');
});

test('an account that the operator deletes is gone after the next sweep', async () => {
  await admin('member', 'delete', lee.email);

  await server.sweep();

  expect(await server.read('users/lee')).toBeUndefined();
});

describe('of the last week, the operator sees', () => {
  let matchId;

  beforeEach(async () => {
    server.clock.now = Date.now();
    matchId = (await server.addMatch([kim, lee], {}, { state: 'done' })).id;
  });

  test('the note on a good rating', async () => {
    const rating = { stars: 5, meetAgain: true, note: 'More cafés, please', aboutId: null };
    await server.call(kim, 'rateMatch', { matchId, clientId: 'c', ...rating });

    expect(await admin('ratings', 'notes')).toContain('5 of 5: More cafés, please');
  });

  test('who did not come', async () => {
    await server.call(kim, 'reportMissedMeal', { matchId, absentIds: ['lee'] });

    expect(await admin('ratings', 'missed')).toContain('lee@acme.test');
  });
});
