import { server } from '@/__tests__/support/server';
import { DAY } from '@/core/time/durations';
import { metresNorth } from '@/dev/testing/fixtures';
import { SEOUL } from '@/dev/testing/slots';
import { withdrawMember } from '@/functions/src/slots/withdrawMember';

import { kim, lee, post, slotsOf, statesOf } from '@/__tests__/support/colleagues';

let match;

const cancel = (member, { id } = match) => server.call(member, 'cancelMatch', { matchId: id });
const updateLee = (fields) => server.backend.db.doc('users/lee').update(fields);

beforeEach(async () => {
  match = await server.addMatch([kim, lee]);
});

test('the match and its chat say who left', async () => {
  await cancel(kim);

  expect(await server.list('matches')).toMatchObject([{ state: 'cancelled', cancelledBy: 'kim' }]);
  expect(await server.list(`matches/${match.id}/messages`)).toContainEqual(
    expect.objectContaining({ senderId: 'kim', payload: { event: 'cancelled' } }),
  );
});

test('the sweep does not seat the same two again', async () => {
  await cancel(kim);

  await server.sweep();

  expect([await statesOf(kim), await statesOf(lee)]).toEqual([['cancelled'], ['open']]);
});

describe('after Kim has cancelled on Lee', () => {
  const COFFEE = { kind: 'coffee', startTime: '15:00', endTime: '15:30' };

  beforeEach(() => cancel(kim));

  test('posting the same lunch again does not match them', async () => {
    await post(kim);

    expect(await statesOf(lee)).toEqual(['open']);
  });

  test('they are not matched for coffee that day', async () => {
    await server.addSlot(kim, COFFEE);

    await post(lee, {}, COFFEE);

    expect(await statesOf(kim)).toEqual(['cancelled', 'open']);
  });

  test('they are matched on another date', async () => {
    await server.addSlot(lee, { date: '2027-01-12' });

    await post(kim, { weekdays: [2] });

    expect(await statesOf(lee)).toEqual(['open', 'matched']);
  });
});

test('the rest of a group can be matched again without the one who cancelled', async () => {
  const [max, noa] = [await server.addMember(), await server.addMember()];
  const tuesday = { date: '2027-01-12', groupSize: 3 };
  await cancel(kim, await server.addMatch([kim, lee, max], tuesday));
  await server.addSlot(noa, tuesday);

  await server.sweep();

  expect(await statesOf(noa)).toEqual(['matched']);
});

test('the sweep seats the other member with somebody who was waiting', async () => {
  await server.addSlot(await server.addMember(), { dueAt: null });
  await cancel(kim);

  await server.sweep();

  expect(await statesOf(lee)).toEqual(['matched']);
});

test('a slot reopens where its owner is by now', async () => {
  await updateLee(metresNorth(2000));

  await cancel(kim);

  expect(await slotsOf(lee)).toMatchObject([{ state: 'open', ...metresNorth(2000) }]);
});

test('a slot whose window is over at its new location expires instead', async () => {
  await updateLee(SEOUL);

  await cancel(kim);

  expect(await statesOf(lee)).toEqual(['expired']);
});

test('the slot of a removed member stays shut', async () => {
  await updateLee({ status: 'removed' });

  await cancel(kim);

  expect(await statesOf(lee)).toEqual(['cancelled']);
});

test('slots that wait for someone new get another check', async () => {
  const { id } = await server.addSlot(lee, { date: '2027-01-18', waitsForNew: true, dueAt: null });

  await cancel(kim);

  expect((await server.read(`slots/${id}`)).dueAt).toBe(server.clock.now);
});

test('a retry counts once', async () => {
  await cancel(kim);
  await cancel(kim);

  expect((await server.read('users/kim')).cancellations).toHaveLength(1);
});

test('when both cancel at once, it counts against one', async () => {
  await Promise.all([cancel(kim), cancel(lee)]);

  expect((await server.list('users')).flatMap((user) => user.cancellations)).toHaveLength(1);
});

test('the third cancellation stops new slots for 7 days', async () => {
  await cancel(kim);
  await cancel(kim, await server.addMatch([kim, lee]));
  await cancel(kim, await server.addMatch([kim, lee]));

  server.clock.now += 7 * DAY - 1;
  await expect(post(kim)).rejects.toThrow('You can post again on Mon 18 Jan after 09:00.');

  server.clock.now += 1;
  await expect(post(kim)).resolves.toMatchObject({ outcome: 'saved' });
});

test('from the meet time on it is too late', async () => {
  server.clock.now = match.meetsAt;

  await expect(cancel(kim)).rejects.toThrow('The time of this match has passed.');
});

test('only its members can cancel a match', async () => {
  await expect(cancel(await server.addMember())).rejects.toMatchObject({ code: 'not-found' });
});

describe('withdrawing a member', () => {
  beforeEach(async () => {
    await post(kim, { weekdays: [2], repeats: true });
    await withdrawMember(server.backend, kim.id);
  });

  test('ends their slots and repeats', async () => {
    expect(await statesOf(kim)).toEqual(['cancelled', 'cancelled', 'cancelled']);
    expect(await server.list('repeats')).toEqual([]);
  });

  test('gives their partners their slots back', async () => {
    expect(await statesOf(lee)).toEqual(['open']);
  });

  test('does not say in the chat who left', async () => {
    expect(await server.list(`matches/${match.id}/messages`)).toContainEqual(
      expect.objectContaining({ senderId: 'system', body: 'The match was cancelled' }),
    );
  });

  test('counts against nobody', async () => {
    expect((await server.list('users')).flatMap((user) => user.cancellations)).toEqual([]);
  });
});
