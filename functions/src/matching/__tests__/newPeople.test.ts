import { range } from 'es-toolkit';

import { kim, lee, openDaysOf, post, slotsOf, statesOf } from '@/__tests__/support/colleagues';
import { server } from '@/__tests__/support/server';
import { countReads } from '@/bench/measureCost';
import { instantAt } from '@/core/time/zones';
import { aSlot, aUser, HELSINKI_ZONE, metresNorth } from '@/dev/testing/fixtures';
import { storeAll } from '@/dev/testing/records';
import { slotsIn, usersIn } from '@/functions/src/platform/collections';

const postMondays = (member, settings = { waitsForNew: true }) =>
  post(member, { matchesFirstDateAtOnce: true }, settings);

function sweepOnFridayAt(time) {
  server.clock.now = instantAt('2027-01-15', time, HELSINKI_ZONE);
  return server.sweep();
}

describe('two who put new people first', () => {
  beforeEach(async () => {
    await postMondays(kim);
    await postMondays(lee);
  });

  test('are matched for their first date only', async () => {
    expect(await statesOf(kim)).toEqual(['matched', 'open']);
  });

  test('take somebody new for a later date at once', async () => {
    const max = await server.addMember();

    await postMondays(max);

    expect(await statesOf(max)).toEqual(['open', 'matched']);
  });

  test.each([
    ['14:55', [18]],
    ['15:00', []],
  ])('have, on Friday at %s, these days still open: %j', async (time, days) => {
    await sweepOnFridayAt(time);

    expect(await openDaysOf(kim)).toEqual(days);
  });
});

test.each([
  ['before', ['kim', 'lee']],
  ['after', ['lee', 'kim']],
])('a slot knows of a waiting partner who posted %s it', async (_, order) => {
  for (const id of order) await postMondays({ id }, { waitsForNew: id === 'kim' });

  expect((await slotsOf(lee))[1]).toMatchObject({ state: 'open', hasWaitingPartner: true });
});

test('at the cut-off, a slot for four joins a slot for two', async () => {
  await postMondays(kim, { groupSize: 4, smallestGroup: 2 });
  await postMondays(lee, {});
  expect(await openDaysOf(kim)).toEqual([18]);

  await sweepOnFridayAt('15:00');

  expect((await slotsOf(kim))[1]).toMatchObject({ state: 'matched', groupSize: 4 });
});

describe('among 400 teammates with open slots', () => {
  beforeEach(async () => {
    const { db } = server.backend;
    const teammates = range(400).map(() => aUser({ team: kim.team }));
    await storeAll(usersIn(db), teammates);
    await storeAll(
      slotsIn(db),
      teammates.map((user) => aSlot(user, { dueAt: null })),
    );
  });

  test('a save stops reading at its limit', async () => {
    expect(await countReads(server.backend.db, () => post(kim))).toBeLessThan(400);
  });

  test('the next sweep finds the partner that the save did not reach', async () => {
    await server.addSlot(await server.addMember(metresNorth(300)), { dueAt: null });
    await post(kim);

    await server.sweep();

    expect(await statesOf(kim)).toEqual(['matched', 'open']);
  });
});
