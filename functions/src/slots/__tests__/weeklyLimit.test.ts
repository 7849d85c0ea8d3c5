import { kim, lee, post, slotsOf } from '@/__tests__/support/colleagues';
import { server } from '@/__tests__/support/server';
import { DAY } from '@/core/time/durations';

const THIS_WEEK = ['2027-01-12', '2027-01-13', '2027-01-14'];

const postOnceAWeek = () => post(kim, { weekdays: [2, 3, 4] }, { perWeek: 1 });

async function matchedDays() {
  const matched = (await slotsOf(kim)).filter(({ state }) => state === 'matched');
  return matched.map(({ date }) => Number(date.slice(-2)));
}

describe('with a partner for every day', () => {
  let matchId;

  beforeEach(async () => {
    await post(lee, { weekdays: [2, 3, 4] });
    await postOnceAWeek();
    [{ matchId }] = await slotsOf(kim);
  });

  test('each calendar week gets one match', async () => {
    expect(await matchedDays()).toEqual([12, 19]);
  });

  test('the other days wake when the partner cancels', async () => {
    await server.call(lee, 'cancelMatch', { matchId });

    await server.sweep();

    expect(await matchedDays()).toEqual([13, 19]);
  });

  test('they go on resting when the owner cancels', async () => {
    await server.call(kim, 'cancelMatch', { matchId });

    await server.sweep();

    expect(await matchedDays()).toEqual([19]);
  });

  test('deleting the cancelled slot wakes none of them', async () => {
    await server.call(kim, 'cancelMatch', { matchId });
    await server.call(kim, 'deleteSlot', { slotId: (await slotsOf(kim))[0].id, scope: 'date' });

    await server.sweep();

    expect(await matchedDays()).toEqual([19]);
  });

  test('a resting slot that ends does not count as left out', async () => {
    server.clock.now += 4 * DAY;

    await server.sweep();

    expect((await server.read('users/kim')).leftOutAt).toBeNull();
  });
});

test('partners who post for different days at once get one match between them', async () => {
  await postOnceAWeek();
  const partners = await Promise.all(THIS_WEEK.map(() => server.addMember()));

  await Promise.all(partners.map((partner, index) => post(partner, { weekdays: [2 + index] })));

  expect((await matchedDays()).filter((day) => day < 18)).toHaveLength(1);
});
