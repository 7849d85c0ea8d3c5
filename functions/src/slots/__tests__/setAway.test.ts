import { server } from '@/__tests__/support/server';
import { DAY } from '@/core/time/durations';

import { kim, lee, openDaysOf, post } from '@/__tests__/support/colleagues';

const beAway = (from, to) =>
  server.call(kim, 'setAway', { away: { from: `2027-01-${from}`, to: `2027-01-${to}` } });

test('days away lose their open slots, the first and the last included', async () => {
  await post(kim, { weekdays: [1, 3] });

  await beAway(13, 18);

  expect(await openDaysOf(kim)).toEqual([11, 20]);
});

test('their matches are cancelled, which counts once even when retried', async () => {
  await post(kim);
  await post(lee);

  await beAway(11, 18);
  await beAway(11, 18);

  expect(await openDaysOf(lee)).toEqual([11, 18]);
  expect((await server.read('users/kim')).cancellations).toHaveLength(1);
});

test('without a match nothing counts', async () => {
  await beAway(11, 18);

  expect((await server.read('users/kim')).cancellations).toEqual([]);
});

test('new slots leave those days out', async () => {
  await beAway(11, 15);

  await post(kim);

  expect(await openDaysOf(kim)).toEqual([18]);
});

test('a repeat leaves them out and goes on after them', async () => {
  await post(kim, { repeats: true });
  await beAway(11, 25);

  server.clock.now += 8 * DAY;
  await server.sweep();

  expect(await openDaysOf(kim)).toEqual([1]);
});

test('coming back early fills a repeat again', async () => {
  await post(kim, { repeats: true });
  await beAway(11, 25);

  await server.call(kim, 'setAway', { away: null });

  expect(await openDaysOf(kim)).toEqual([11, 18]);
});

test('coming back early gives back a date that had been matched', async () => {
  await server.addSlot(lee);
  await post(kim, { repeats: true });
  await beAway(11, 11);

  await server.call(kim, 'setAway', { away: null });

  expect(await openDaysOf(kim)).toEqual([11, 18]);
});

test('days that have passed are refused', async () => {
  await expect(beAway('04', '08')).rejects.toThrow('Those days have passed.');
});
