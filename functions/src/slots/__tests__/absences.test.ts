import { server } from '@/__tests__/support/server';
import { DAY } from '@/core/time/durations';

import { kim, lee, openDaysOf, post, slotsOf } from '@/__tests__/support/colleagues';

const days = (from, to) => ({ from: `2027-01-${from}`, to: `2027-01-${to}` });
const beAway = (from, to) => server.call(kim, 'setAway', { away: days(from, to) });
const endAbsence = (from, to) => server.call(kim, 'endAbsence', { absence: days(from, to) });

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

test('a second absence keeps the first', async () => {
  await beAway(11, 11);
  await beAway(19, 19);

  await post(kim, { weekdays: [1, 2] });

  expect(await openDaysOf(kim)).toEqual([12, 18]);
});

test('ending one absence gives back its single slots, and no other’s', async () => {
  await post(kim);
  await beAway(11, 11);
  await beAway(18, 18);

  await endAbsence(18, 18);

  expect(await openDaysOf(kim)).toEqual([18]);
});

test('a date of a routine comes back as it was edited', async () => {
  await post(kim, { repeats: true });
  const [slot] = await slotsOf(kim);
  await server.call(kim, 'editSlot', {
    slotId: slot.id,
    scope: 'date',
    settings: { ...slot, radiusM: 800 },
  });
  await beAway(11, 11);

  await endAbsence(11, 11);

  expect((await slotsOf(kim))[0]).toMatchObject({ state: 'open', radiusM: 800 });
});

test('a series that was deleted during the absence does not come back', async () => {
  await post(kim);
  await beAway(11, 11);
  await server.call(kim, 'deleteSlot', { slotId: (await slotsOf(kim))[1].id, scope: 'series' });

  await endAbsence(11, 11);

  expect(await openDaysOf(kim)).toEqual([]);
});

test('during a ban, nothing comes back', async () => {
  await post(kim, { repeats: true });
  await beAway(11, 18);
  await server.backend.db.doc('users/kim').update({ bannedUntil: server.clock.now + DAY });

  await endAbsence(11, 18);

  expect(await openDaysOf(kim)).toEqual([]);
});

test('a match that the member was not shown stops the absence', async () => {
  await server.addMatch([kim, lee]);

  await expect(
    server.call(kim, 'setAway', { away: days(11, 11), shownMatchIds: [] }),
  ).rejects.toThrow('You have a new match');
});
