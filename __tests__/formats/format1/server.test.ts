import { sortBy } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { DAY } from '@/core/time/durations';
import { newestCode } from '@/dev/mailbox/client';
import { aPost } from '@/dev/testing/slots';
import { listFlags } from '@/functions/src/ratings/moderation';
import { listReports } from '@/functions/src/safety/reports';
import { findOrCreateUser } from '@/functions/src/signIn/findOrCreateUser';

import { CAPTURED_AT, loadDocuments, matchOn, memberNamed } from '.';

const [kim, lee, max, noa, pia] = ['Kim', 'Lee', 'Max', 'Noa', 'Pia'].map(memberNamed);
const plan = matchOn('2027-01-12');

beforeEach(async () => {
  server.clock.now = CAPTURED_AT;
  await loadDocuments(server.backend.db);
});

async function openDaysOf(member) {
  const slots = sortBy(await server.list('slots'), ['date']);
  return slots
    .filter(({ userId, state }) => userId === member.id && state === 'open')
    .map(({ date }) => Number(date.slice(-2)));
}

function sweepAfter(days) {
  server.clock.now += days * DAY;
  return server.sweep();
}

function rate(member, { id: matchId }) {
  const rating = { stars: 4, meetAgain: true, note: '', aboutId: null };
  return server.call(member, 'rateMatch', { ...rating, matchId, clientId: 'new' });
}

test('a member signs in to the account that they had', async () => {
  await server.call(null, 'requestCode', { email: kim.email });

  await server.call(null, 'verifyCode', { email: kim.email, code: newestCode(server.mailer.sent) });

  expect(await findOrCreateUser(server.backend, kim.email)).toMatchObject({ id: kim.id });
});

test('a repeat goes on, without its deleted, cancelled and absent dates', async () => {
  await sweepAfter(1);

  expect(await openDaysOf(kim)).toEqual([19, 26]);
});

test('ending an absence fills its days again', async () => {
  await server.call(kim, 'setAway', { away: null });

  expect(await openDaysOf(kim)).toEqual([19, 20, 21]);
});

test('a ban still holds', async () => {
  await expect(server.call(max, 'postSlots', aPost())).rejects.toThrow('Mon 18 Jan');
});

test('a block still holds', async () => {
  server.clock.now += 7 * DAY;
  await server.call(noa, 'postSlots', aPost({ weekdays: [2] }));

  await server.call(max, 'postSlots', aPost({ weekdays: [2] }));

  expect(await openDaysOf(max)).toEqual(expect.arrayContaining([19, 26]));
});

test('an open slot is matched with a new one', async () => {
  await server.call(lee, 'postSlots', aPost({ weekdays: [5] }));

  expect(await openDaysOf(noa)).not.toContain(15);
});

test('cancelling a plan gives the partner their slot back', async () => {
  await server.call(kim, 'cancelMatch', { matchId: plan.id });

  expect(await openDaysOf(lee)).toEqual([12]);
});

test('an open balance round takes its last answer', async () => {
  const rounds = `matches/${plan.id}/balanceRounds`;
  const [{ id: roundId }] = await server.list(rounds);

  await server.call(kim, 'answerBalanceRound', { matchId: plan.id, roundId, choice: 'B' });

  expect((await server.list(rounds))[0].answers).toHaveLength(2);
});

test('a meal can still be rated', async () => {
  await rate(kim, matchOn('2027-01-08'));

  expect(await server.list('ratings')).toHaveLength(4);
});

test('a rated meal cannot be rated again', async () => {
  await expect(rate(kim, matchOn('2027-01-07'))).rejects.toThrow('already rated');
});

test('the admin finds a member', async () => {
  const page = await server.call(kim, 'listMembers', { status: 'active', query: 'lee', after: '' });

  expect(page.members).toMatchObject([{ id: lee.id }]);
});

test('the operator sees the flag', async () => {
  expect(await listFlags(server.backend.db)).toMatchObject([{ userId: max.id }]);
});

test('the operator sees the report', async () => {
  expect(await listReports(server.backend.db)).toMatchObject([{ aboutId: max.id }]);
});

test('a removal outlasts the deleted account', async () => {
  const oli = await findOrCreateUser(server.backend, 'oli@aurajoki.test');

  expect(oli.status).toBe('removed');
});

test('the sweep finishes a deletion that was under way', async () => {
  await sweepAfter(0);

  expect(await server.read(`users/${pia.id}`)).toBeUndefined();
});

test.each(['users', 'directory', 'photos', 'slots', 'repeats', 'notices', 'readMarks', 'ratings'])(
  'a deleted account is gone from %s',
  async (collection) => {
    const isNamed = async () => JSON.stringify(await server.list(collection)).includes(kim.id);
    expect(await isNamed()).toBe(true);

    await server.call(kim, 'deleteAccount', { erasesMessages: true });

    expect(await isNamed()).toBe(false);
  },
);

test('a match whose proposal took the id "cancelled" can be cancelled', async () => {
  await server.call(lee, 'cancelMatch', { matchId: matchOn('2027-01-13').id });

  expect(await openDaysOf(noa)).toContain(13);
});
