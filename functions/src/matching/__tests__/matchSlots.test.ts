import { server } from '@/__tests__/support/server';
import { countReads } from '@/bench/measureCost';
import { DAY } from '@/core/time/durations';
import { daysAfter } from '@/core/time/wallClock';
import { aSlot, aUser, metresNorth, MONDAY, MONDAY_MORNING } from '@/dev/testing/fixtures';
import { storeAll } from '@/dev/testing/records';
import { slotsIn } from '@/functions/src/platform/collections';

import { matchSavedSlots } from '../matchSlots';

async function post(member, fields = {}) {
  const slot = await server.addSlot(member, fields);
  await matchSavedSlots(server.backend, [slot]);
  return slot;
}

const addMembers = (count) => Promise.all(Array.from({ length: count }, () => server.addMember()));
const batches = () => server.list('matchBatches');
const stored = (slot) => server.read(`slots/${slot.id}`);
const matchOf = async (slot) => server.read(`matches/${(await stored(slot)).matchId}`);

test('books two colleagues 300 m apart at the start of their overlap', async () => {
  await post(await server.addMember());
  await post(await server.addMember(metresNorth(300)), { startTime: '12:15' });

  expect(await server.list('matches')).toMatchObject([
    { state: 'proposed', timeProposal: { choice: '12:15' } },
  ]);
});

test('booked slots point to their match', async () => {
  for (const member of await addMembers(2)) await post(member);

  const [{ id: matchId }] = await server.list('matches');
  const booked = { state: 'matched', matchId, dueAt: null };
  expect(await server.list('slots')).toMatchObject([booked, booked]);
});

test('finds a partner across the date line', async () => {
  await post(await server.addMember({ lat: -16.8, lng: 179.999 }));
  await post(await server.addMember({ lat: -16.8, lng: -179.999 }));

  expect(await server.list('matches')).toHaveLength(1);
});

test.each([
  ['was removed', { status: 'removed' }],
  ['has no team', { team: '' }],
  ['has lost their location', { lat: null, lng: null }],
])('passes over a member who %s for one who can come', async (_, fields) => {
  await server.addSlot(await server.addMember(fields), { createdAt: 0 });
  const [kim, lee] = await addMembers(2);
  await server.addSlot(kim);

  expect((await matchOf(await post(lee))).memberIds).toContain(kim.id);
});

test('forgets that a member was left out once they are seated', async () => {
  const kim = await server.addMember({ leftOutAt: MONDAY_MORNING - DAY });
  await post(kim);
  await post(await server.addMember());

  expect(await server.read(`users/${kim.id}`)).toMatchObject({ leftOutAt: null });
});

describe('who counts as met', () => {
  test.each([
    ['a meal 29 days ago', -29, 'done', true],
    ['an upcoming meal', 3, 'proposed', true],
    ['a meal 31 days ago', -31, 'done', false],
    ['a cancelled meal', -1, 'cancelled', false],
  ])('%s', async (_, days, state, counts) => {
    const [kim, earlier, stranger] = await addMembers(3);
    await server.addMatch([kim, earlier], { date: daysAfter(MONDAY, days) }, { state });
    await server.addSlot(earlier, { endTime: '12:30', createdAt: 0 });
    await server.addSlot(stranger, { startTime: '12:30' });

    const { memberIds } = await matchOf(await post(kim));
    expect(memberIds).toContain(counts ? stranger.id : earlier.id);
  });

  test('a meal long ago still means that this is not their first', async () => {
    const [kim, lee] = await addMembers(2);
    await server.addMatch([kim, lee], { date: daysAfter(MONDAY, -90) }, { state: 'done' });
    await post(kim);

    expect(await matchOf(await post(lee))).toMatchObject({ reason: { firstMeeting: false } });
  });
});

describe('a save of several dates', () => {
  let slots;

  beforeEach(async () => {
    const [kim, lee] = await addMembers(2);
    const dates = [MONDAY, daysAfter(MONDAY, 7)];
    await Promise.all(dates.map((date) => server.addSlot(kim, { date })));
    slots = await Promise.all(dates.map((date) => server.addSlot(lee, { date })));
    await matchSavedSlots(server.backend, slots);
  });

  test('makes one batch', async () => {
    const [batch, ...others] = await batches();

    expect(others).toEqual([]);
    expect(await server.list('matches')).toMatchObject([
      { batchId: batch.id },
      { batchId: batch.id },
    ]);
  });

  test('calls only the earliest meal a first meeting', async () => {
    const matches = await Promise.all(slots.map(matchOf));

    expect(matches.map(({ reason }) => reason.firstMeeting)).toEqual([true, false]);
  });

  test('books nothing more when it is retried', async () => {
    await matchSavedSlots(server.backend, slots);

    expect(await server.list('matches')).toHaveLength(2);
  });
});

test('of two meals on one date, only one is a first meeting', async () => {
  const members = await addMembers(2);
  const coffee = { kind: 'coffee', startTime: '10:00', endTime: '10:30' };
  const slots = await Promise.all(
    members.flatMap((member) => [server.addSlot(member), server.addSlot(member, coffee)]),
  );

  await matchSavedSlots(server.backend, slots);

  const matches = await server.list('matches');
  expect(matches.map(({ reason }) => reason.firstMeeting).sort()).toEqual([false, true]);
});

test('a run that books nothing makes no batch', async () => {
  await post(await server.addMember());

  expect(await batches()).toEqual([]);
});

test('slots in another city cost a save no reads', async () => {
  const { db } = server.backend;
  const slot = await server.addSlot(await server.addMember());
  const readsOfSave = () => countReads(db, () => matchSavedSlots(server.backend, [slot]));
  const alone = await readsOfSave();

  const inTampere = () => aSlot(aUser({ lat: 61.498, lng: 23.761 }));
  await storeAll(slotsIn(db), Array.from({ length: 50 }, inTampere));

  expect(alone).toBeGreaterThan(0);
  expect(await readsOfSave()).toBe(alone);
});
