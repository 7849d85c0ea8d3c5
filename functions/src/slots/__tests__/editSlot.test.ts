import { server } from '@/__tests__/support/server';
import { LUNCH } from '@/dev/testing/slots';

import { kim, lee, openDaysOf, post, slotsOf, statesOf } from '@/__tests__/support/colleagues';
import { EDIT_LIMIT } from '@/functions/src/slots/limits';

let slotId;

const edit = (scope, change, member = kim) =>
  server.call(member, 'editSlot', { slotId, scope, settings: { ...LUNCH, ...change } });
const remove = (scope, member = kim) => server.call(member, 'deleteSlot', { slotId, scope });
const radii = async () => (await slotsOf(kim)).map(({ radiusM }) => radiusM);

beforeEach(async () => {
  await post(kim, { weekdays: [1, 2], repeats: true });
  slotId = (await slotsOf(kim))[0].id;
});

test('an edit of one date leaves the others', async () => {
  await edit('date', { radiusM: 800 });

  expect(await radii()).toEqual([800, 500, 500, 500]);
});

test('an edit of the series leaves its matched dates', async () => {
  await post(lee, { weekdays: [2] });

  await edit('series', { radiusM: 800 });

  expect(await radii()).toEqual([800, 500, 800, 500]);
});

test('an edit of the series changes its repeat', async () => {
  await edit('series', { radiusM: 800 });

  expect(await server.list('repeats')).toMatchObject([{ settings: { radiusM: 800 } }]);
});

test('an edit matches at once', async () => {
  await server.addSlot(lee, { startTime: '13:00', endTime: '14:00' });

  await edit('date', { endTime: '13:30' });

  expect(await statesOf(lee)).toEqual(['matched']);
});

test('an edit cannot overlap another slot', async () => {
  await server.addSlot(kim, { date: '2027-01-18', startTime: '13:00', endTime: '14:00' });

  expect(await edit('series', { endTime: '13:15' })).toEqual({
    outcome: 'clash',
    dates: ['2027-01-18'],
  });
});

test('a slot cannot be moved into the past', async () => {
  await expect(edit('date', { startTime: '08:00', endTime: '09:00' })).rejects.toThrow(
    'That time has passed.',
  );
});

test('an edit that loses the race with a match says so', async () => {
  await post(lee);

  await expect(edit('date', { radiusM: 800 })).rejects.toThrow('has just been matched');
});

test('the retry of an edit that brought a match is not taken for a lost race', async () => {
  await server.addSlot(lee, { startTime: '13:00', endTime: '14:00' });
  const first = await edit('date', { endTime: '13:30' });

  expect(await edit('date', { endTime: '13:30' })).toEqual(first);
});

test('deleting one date leaves the others, also when it is retried', async () => {
  await remove('date');
  await remove('date');

  expect(await openDaysOf(kim)).toEqual([12, 18, 19]);
});

test('deleting the series ends its dates and its repeat', async () => {
  await remove('series');

  expect(await openDaysOf(kim)).toEqual([]);
  expect(await server.list('repeats')).toEqual([]);
});

test('a deleted series stays deleted when the partner of a matched date cancels', async () => {
  await server.addSlot(lee, { date: '2027-01-12' });
  await server.sweep();
  const [{ id: matchId }] = await server.list('matches');
  await remove('series');

  await server.call(lee, 'cancelMatch', { matchId });

  expect(await openDaysOf(kim)).toEqual([]);
});

test('a delete that loses the race with a match cancels nothing', async () => {
  await post(lee);

  await expect(remove('date')).rejects.toThrow('has just been matched');
});

test.each([
  ['edit', () => edit('date', {}, lee)],
  ['delete', () => remove('date', lee)],
])('nobody else can %s a slot', async (_, attempt) => {
  await expect(attempt()).rejects.toMatchObject({ code: 'not-found' });
});

test('a radius between two steps becomes the nearer one', async () => {
  await edit('date', { radiusM: 637 });

  expect(await radii()).toContain(600);
});

test('one edit too many in a day is refused', async () => {
  for (let count = 0; count < EDIT_LIMIT.uses; count++) await edit('date', {});

  await expect(edit('date', {})).rejects.toMatchObject({ code: 'resource-exhausted' });
});
