import { range } from 'es-toolkit';

import { kim, lee, openDaysOf, post, slotsOf } from '@/__tests__/support/colleagues';
import { server } from '@/__tests__/support/server';
import { DAY } from '@/core/time/durations';
import { storeAll } from '@/dev/testing/records';
import { aRepeat, LUNCH } from '@/dev/testing/slots';
import { MAX_REPEATS } from '@/functions/src/slots/limits';
import { repeatsIn } from '@/functions/src/slots/ownSlots';

const repeatId = 'kim_weekly';

const edit = (fields, member = kim) =>
  server.call(member, 'editRepeat', { repeatId, settings: LUNCH, weekdays: [1], ...fields });

describe('a routine', () => {
  beforeEach(() => post(kim, { seriesId: 'weekly', repeats: true }));

  test('moves to its new weekdays', async () => {
    await edit({ weekdays: [2] });

    expect(await openDaysOf(kim)).toEqual([12, 19]);
  });

  test('gets back a weekday that was taken out', async () => {
    await edit({ weekdays: [2] });

    await edit({ weekdays: [1] });

    expect(await openDaysOf(kim)).toEqual([11, 18]);
  });

  test('whose dates are all matched posts its next one with the new time', async () => {
    await post(lee);
    await edit({ settings: { ...LUNCH, startTime: '11:00' } });
    server.clock.now += DAY;

    await server.sweep();

    expect((await slotsOf(kim)).map(({ startTime }) => startTime)).toEqual([
      '12:00',
      '12:00',
      '11:00',
    ]);
  });

  test('names a new date that clashes', async () => {
    await server.addSlot(kim, { date: '2027-01-19' });

    expect(await edit({ weekdays: [2] })).toEqual({ outcome: 'clash', dates: ['2027-01-19'] });
  });

  test('gains no date during a ban', async () => {
    await server.backend.db.doc('users/kim').update({ bannedUntil: server.clock.now + DAY });

    await edit({ weekdays: [1, 2] });

    expect(await openDaysOf(kim)).toEqual([11, 18]);
  });

  test('cannot be edited by anybody else', async () => {
    await expect(edit({}, lee)).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('repeating slots that are posted', () => {
  const start = (member) => server.call(member, 'changeRepeat', { repeatId, change: 'start' });

  beforeEach(() => post(kim, { seriesId: 'weekly', skippedDates: ['2027-01-18'] }));

  test('goes on after them, without the date that was switched off', async () => {
    await start(kim);
    server.clock.now += DAY;

    await server.sweep();

    expect(await openDaysOf(kim)).toEqual([25]);
  });

  test('is refused for somebody else’s', async () => {
    await expect(start(lee)).rejects.toMatchObject({ code: 'not-found' });
  });
});

test('one routine too many is refused', async () => {
  const repeats = range(MAX_REPEATS).map(() => aRepeat(kim));
  await storeAll(repeatsIn(server.backend.db), repeats);

  await expect(post(kim, { repeats: true })).rejects.toThrow('Stop one first.');
});
