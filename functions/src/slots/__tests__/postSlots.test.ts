import { server } from '@/__tests__/support/server';
import { DAY } from '@/core/time/durations';
import { MONDAY, MONDAY_MORNING } from '@/dev/testing/fixtures';
import { SEOUL } from '@/dev/testing/slots';

import { kim, lee, openDaysOf, post, slotsOf, statesOf } from '@/__tests__/support/colleagues';

test('weekdays become open slots for the next 14 days', async () => {
  await post(kim, { weekdays: [1, 3] });

  expect(await openDaysOf(kim)).toEqual([11, 13, 18, 20]);
});

test('the dates follow the clock at the location', async () => {
  const inSeoul = await server.addMember(SEOUL);

  expect((await post(inSeoul)).dates).toEqual(['2027-01-18', '2027-01-25']);
});

test('a save matches at once', async () => {
  await server.addSlot(lee);

  await post(kim);

  expect(await statesOf(kim)).toEqual(['matched', 'open']);
});

test('a retry gets the same reply and posts nothing more', async () => {
  const first = await post(kim, { seriesId: 'same' });

  expect(await post(kim, { seriesId: 'same' })).toEqual(first);
  expect(await slotsOf(kim)).toHaveLength(2);
});

test('two members can pick the same series id', async () => {
  await post(kim, { seriesId: 'same' });
  await post(lee, { seriesId: 'same' });

  expect(await server.list('slots')).toHaveLength(4);
});

test('of two overlapping saves at once, one wins', async () => {
  const replies = await Promise.all([post(kim), post(kim)]);

  expect(replies.map(({ outcome }) => outcome).sort()).toEqual(['clash', 'saved']);
});

test('one clashing date is named, and nothing is saved', async () => {
  await server.addSlot(kim, { kind: 'coffee' });

  expect(await post(kim)).toEqual({ outcome: 'clash', dates: [MONDAY] });
  expect(await slotsOf(kim)).toHaveLength(1);
});

test('a clashing date can be skipped', async () => {
  await server.addSlot(kim);

  expect(await post(kim, { skippedDates: [MONDAY] })).toEqual({
    outcome: 'saved',
    dates: ['2027-01-18'],
  });
});

test('a window too short for lunch is refused with the reason', async () => {
  await expect(post(kim, {}, { endTime: '12:15' })).rejects.toThrow(
    'A lunch needs at least 30 minutes.',
  );
});

test.each([
  ['no weekday', { weekdays: [] }, {}],
  ['a Saturday', { weekdays: [6] }, {}],
  ['a group of five', {}, { groupSize: 5 }],
  ['a radius over 3 km', {}, { radiusM: 3001 }],
])('%s is refused', async (_, fields, settings) => {
  await expect(post(kim, fields, settings)).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('a banned member is told when they can post again', async () => {
  const banned = await server.addMember({ bannedUntil: MONDAY_MORNING + 3 * DAY });

  await expect(post(banned)).rejects.toThrow('You can post again on Thu 14 Jan after 09:00.');
});

test('a member without a location is asked for one', async () => {
  const newcomer = await server.addMember({ lat: null, lng: null, timeZone: null });

  await expect(post(newcomer)).rejects.toThrow('Set your location first.');
});

test.each([{ displayName: '' }, { team: '' }, { team: '\u200b' }])(
  'a member with %j is asked for their profile',
  async (profile) => {
    await expect(post(await server.addMember(profile))).rejects.toThrow(
      'Enter your name and team first.',
    );
  },
);

test('two colleagues who post at the same moment are matched without a sweep', async () => {
  await Promise.all([post(kim), post(lee)]);

  expect(await server.list('matches')).toHaveLength(2);
});
