import { server } from '@/__tests__/support/server';
import { readMarkId } from '@/core/model/message';
import { DAY } from '@/core/time/durations';
import { MONDAY_MORNING } from '@/dev/testing/fixtures';

import { kim, lee, openDaysOf, post, slotsOf } from '@/__tests__/support/colleagues';

let repeatId;

const change = (member, change) => server.call(member, 'changeRepeat', { repeatId, change });

function sweepOnJanuary(day) {
  server.clock.now = MONDAY_MORNING + (day - 11) * DAY;
  return server.sweep();
}

beforeEach(async () => {
  await post(kim, { repeats: true });
  [{ id: repeatId }] = await server.list('repeats');
});

test('a repeat keeps the next 14 days filled', async () => {
  await sweepOnJanuary(12);

  expect(await openDaysOf(kim)).toEqual([18, 25]);
});

test('two sweeps at once post a date once', async () => {
  await Promise.all([sweepOnJanuary(12), sweepOnJanuary(12)]);

  expect(await openDaysOf(kim)).toEqual([18, 25]);
});

test('a deleted date never comes back', async () => {
  const [, { id: slotId }] = await slotsOf(kim);
  await server.call(kim, 'deleteSlot', { slotId, scope: 'date' });

  await sweepOnJanuary(12);

  expect(await openDaysOf(kim)).toEqual([25]);
});

test('a date whose match its owner cancelled never comes back', async () => {
  await post(lee, { skippedDates: ['2027-01-11'] });
  const [{ id: matchId }] = await server.list('matches');
  await server.call(kim, 'cancelMatch', { matchId });

  await sweepOnJanuary(12);

  expect(await openDaysOf(kim)).toEqual([25]);
});

test('a date that was taken stays skipped once it is free', async () => {
  const coffee = await server.addSlot(kim, { kind: 'coffee', date: '2027-01-25' });
  await sweepOnJanuary(12);
  await server.call(kim, 'deleteSlot', { slotId: coffee.id, scope: 'date' });

  await sweepOnJanuary(13);

  expect(await openDaysOf(kim)).toEqual([18]);
});

test('renewals are matched together, which seats more than one by one would', async () => {
  // Kim and Lee fit each other, but the early bird fits only Kim and the latecomer only Lee.
  const [early, late] = [await server.addMember(), await server.addMember()];
  await post(lee, { repeats: true }, { startTime: '12:30', endTime: '13:30' });
  await post(early, { repeats: true }, { startTime: '12:00', endTime: '12:30' });
  await post(late, { repeats: true }, { startTime: '13:00', endTime: '13:30' });

  await sweepOnJanuary(12);

  const renewed = (await server.list('matches')).filter(({ date }) => date === '2027-01-25');
  expect(renewed).toHaveLength(2);
});

test('a ban holds a repeat back until it ends', async () => {
  await server.backend.db.doc('users/kim').update({ bannedUntil: MONDAY_MORNING + 2 * DAY });

  await sweepOnJanuary(12);
  expect(await openDaysOf(kim)).toEqual([18]);

  await sweepOnJanuary(13);
  expect(await openDaysOf(kim)).toEqual([18, 25]);
});

test('a stopped repeat keeps its slots and adds none', async () => {
  await change(kim, 'stop');

  await sweepOnJanuary(12);

  expect(await openDaysOf(kim)).toEqual([18]);
});

test('nobody else can stop it', async () => {
  await change(lee, 'stop');

  expect(await server.list('repeats')).toHaveLength(1);
});

test('nobody else can resume it', async () => {
  await expect(change(lee, 'resume')).rejects.toMatchObject({ code: 'not-found' });
});

describe('after two matches', () => {
  let lastMatch;

  beforeEach(async () => {
    await server.addMatch([kim, lee], { date: '2027-01-12' });
    const { id } = await server.addMatch([kim, lee], { date: '2027-01-13' });
    lastMatch = server.backend.db.doc(`matches/${id}`);
  });

  test('that were never opened, the repeat pauses and takes its open slots back', async () => {
    await sweepOnJanuary(14);

    expect(await server.list('repeats')).toMatchObject([{ renewsAt: null }]);
    expect(await openDaysOf(kim)).toEqual([]);
  });

  test('that were never opened, its owner is told once', async () => {
    await sweepOnJanuary(14);
    await sweepOnJanuary(15);

    const notices = server.push.sent.filter(({ payload }) => payload.type === 'repeatPaused');
    expect(notices).toMatchObject([{ userId: 'kim' }]);
  });

  test('a resumed repeat fills up and is not paused for them again', async () => {
    await sweepOnJanuary(14);

    await change(kim, 'resume');
    await sweepOnJanuary(15);

    expect(await openDaysOf(kim)).toEqual([18, 25]);
  });

  describe('an untouched upcoming match', () => {
    beforeEach(async () => {
      await server.addMatch([kim, lee], { date: '2027-01-20' });
      await sweepOnJanuary(14);
    });

    test('frees its partner when the repeat pauses', async () => {
      expect(await openDaysOf(lee)).toEqual([20]);
    });

    test('counts against nobody', async () => {
      expect((await server.read('users/kim')).cancellations).toEqual([]);
    });
  });

  describe('a date that was matched before the pause', () => {
    let cancelOnKim;

    beforeEach(async () => {
      const { id } = await server.addSlot(lee, { date: '2027-01-18' });
      await server.sweep();
      const { matchId } = await server.read(`slots/${id}`);
      await server.call(kim, 'proposeTime', { matchId, proposalId: 'time', time: '12:15' });
      cancelOnKim = () => server.call(lee, 'cancelMatch', { matchId });
      await sweepOnJanuary(14);
    });

    test('does not reopen while the repeat is paused', async () => {
      await cancelOnKim();

      expect(await openDaysOf(kim)).toEqual([]);
    });

    test('reopens once the repeat is resumed', async () => {
      await change(kim, 'resume');

      await cancelOnKim();

      expect(await openDaysOf(kim)).toEqual([18, 25]);
    });
  });

  test.each([
    [
      'opened',
      () =>
        server.backend.db
          .doc(`readMarks/${readMarkId('kim', lastMatch.id)}`)
          .set({ matchId: lastMatch.id }),
    ],
    ['answered from Home', () => lastMatch.update({ 'waitsUntil.kim': server.clock.now })],
    ['cancelled', () => lastMatch.update({ state: 'cancelled' })],
  ])('of which one was %s, the repeat goes on', async (_, attend) => {
    await attend();

    await sweepOnJanuary(14);

    expect(await openDaysOf(kim)).toEqual([18, 25]);
  });
});
