import { server } from '@/__tests__/support/server';

import { addMeal, rate } from './meals';

let kim, lee, match;

beforeEach(async () => {
  kim = await server.addMember({ id: 'kim' });
  lee = await server.addMember({ id: 'lee' });
  match = await addMeal([kim, lee]);
});

const report = (absentIds) =>
  server.call(kim, 'reportMissedMeal', { matchId: match.id, absentIds });

test('is stored once, apart from the ratings', async () => {
  await report(['lee']);
  await report(['lee']);

  expect(await server.list('missedMeals')).toMatchObject([
    { reporterId: 'kim', absentIds: ['lee'] },
  ]);
  expect(await server.list('ratings')).toEqual([]);
});

test('leaves no trace in the match, which the partner reads', async () => {
  await report(['lee']);

  expect(await server.read(`matches/${match.id}`)).toEqual(match);
});

test('puts whoever waited in vain first in the queue', async () => {
  await report(['lee']);

  expect((await server.read('users/kim')).leftOutAt).toBe(server.clock.now);
});

test.each([[[]], [['kim']], [['kim', 'lee']]])(
  'gives no priority if %j did not come',
  async (ids) => {
    await report(ids);

    expect((await server.read('users/kim')).leftOutAt).toBeNull();
  },
);

test('does not count as having met', async () => {
  await server.sweep();
  await report([]);
  for (const member of [kim, lee])
    await server.addSlot(member, { date: '2027-01-15', onlyNew: true });

  await server.sweep();

  const booked = (await server.list('matches')).filter(({ id }) => id !== match.id);
  expect(booked).toMatchObject([{ reason: { firstMeeting: true } }]);
});

test('names nobody from outside the match', () =>
  expect(report(['oli'])).rejects.toThrow('from this match'));

test('cannot be given before the meal is over', async () => {
  server.clock.now = match.meetsAt;

  await expect(report([])).rejects.toThrow('Rating opens');
});

test('cannot be changed', async () => {
  await report([]);

  await expect(report(['lee'])).rejects.toThrow('already said');
});

test('rules out a rating', async () => {
  await report([]);

  await expect(rate(kim, match)).rejects.toThrow('already said');
});

test('cannot follow a rating', async () => {
  await rate(kim, match);

  await expect(report([])).rejects.toThrow('already rated');
});

test('goes with its reporter’s account', async () => {
  await report(['lee']);

  await server.call(kim, 'deleteAccount', { erasesMessages: false });

  expect(await server.list('missedMeals')).toEqual([]);
});
