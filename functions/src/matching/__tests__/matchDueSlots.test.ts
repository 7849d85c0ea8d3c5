import { range } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { countReads } from '@/bench/measureCost';
import { poolOf } from '@/core/matching/__tests__/people';
import { DAY, MINUTE, SECOND } from '@/core/time/durations';
import { daysAfter } from '@/core/time/wallClock';
import { metresNorth, MONDAY } from '@/dev/testing/fixtures';
import { markOpenSlotsDue } from '@/functions/src/slots/markDue';

import { markChecked } from '../markChecked';
import { matchDueSlots } from '../matchDueSlots';
import { matchSavedSlots } from '../matchSlots';

const FRIDAY = daysAfter(MONDAY, 4);

const sweep = (backend = server.backend) => matchDueSlots(backend, server.clock.now + 3 * MINUTE);
const stored = (slot) => server.read(`slots/${slot.id}`);
const addPerson = async (user = {}, slot = {}) =>
  server.addSlot(await server.addMember(user), slot);

test('plans the due slots as one pool, not in the order they came', async () => {
  for (const [dueAt, metres] of [400, 800, 0, 1200].entries()) {
    await addPerson(metresNorth(metres), { dueAt });
  }

  await sweep();

  expect(await server.list('matches')).toHaveLength(2);
});

test('reads nothing but its list once every slot has been checked', async () => {
  await addPerson();
  await addPerson(metresNorth(800));
  await sweep();

  expect(await countReads(server.backend.db, sweep)).toBe(1);
});

test.each([
  ['a change to its owner', (kim) => markOpenSlotsDue(server.backend, kim.id)],
  ['a cancellation', (kim, match) => server.call(kim, 'cancelMatch', { matchId: match.id })],
])('%s during a check keeps a slot due, even in the same millisecond', async (_, wake) => {
  const { now } = server.clock;
  const kim = await server.addMember();
  const match = await server.addMatch([kim, await server.addMember()]);
  const seen = await server.addSlot(kim, { date: FRIDAY, waitsForNew: true, dueAt: now });
  await wake(kim, match);

  await markChecked(server.backend.db, [seen], { pool: poolOf([]), booked: [] }, now);

  expect((await stored(seen)).dueAt).toBeLessThanOrEqual(now);
});

test('a sweep that runs out of time goes on in the next', async () => {
  await Promise.all(range(8).map((i) => addPerson({}, { date: daysAfter(MONDAY, i % 4) })));
  const slowClock = () => (server.clock.now += 15 * SECOND);

  await sweep({ ...server.backend, now: slowClock });
  const bookedInTime = (await server.list('matches')).length;
  await sweep();

  expect([1, 2, 3]).toContain(bookedInTime);
  expect(await server.list('matches')).toHaveLength(4);
});

test('a booking that fails is reported, and holds up no other', async () => {
  const [broken] = await Promise.all([addPerson(), addPerson()]);
  const sound = await Promise.all(range(2).map(() => addPerson({}, { date: FRIDAY })));
  const { title, ...incomplete } = await server.read(`users/${broken.userId}`);
  await server.backend.db.doc(`users/${broken.userId}`).set(incomplete);

  await expect(sweep()).rejects.toThrow('Some bookings failed.');
  expect(await stored(sound[0])).toMatchObject({ state: 'matched' });
});

test('a slot without a position stops no other from being matched', async () => {
  const { lat, ...broken } = await addPerson();
  await server.backend.db.doc(`slots/${broken.id}`).set(broken);
  const [sound] = await Promise.all([addPerson(), addPerson()]);

  await expect(sweep()).rejects.toThrow('Some documents failed.');

  expect(await stored(sound)).toMatchObject({ state: 'matched' });
});

describe('a slot that waits for someone new', () => {
  async function waitAfterMeetingOn(date) {
    const [kim, lee] = [await server.addMember(), await server.addMember()];
    const { meetsAt } = await server.addMatch([kim, lee], { date }, { state: 'done' });
    const slot = await server.addSlot(kim, { date: FRIDAY, waitsForNew: true });
    await server.addSlot(lee, { date: FRIDAY });
    return { slot, meetsAt };
  }

  async function stateAfterSweepAt(now, slot) {
    server.clock.now = now;
    await sweep();
    return (await stored(slot)).state;
  }

  test('takes somebody met at its cut-off', async () => {
    const { slot } = await waitAfterMeetingOn(daysAfter(MONDAY, -7));

    expect(await stateAfterSweepAt(slot.cutOffAt - MINUTE, slot)).toBe('open');
    expect(await stateAfterSweepAt(slot.cutOffAt, slot)).toBe('matched');
  });

  test('takes somebody with whom an earlier meal was planned but never booked', async () => {
    const [kim, lee, mover] = await Promise.all(range(3).map(() => server.addMember()));
    const trio = await Promise.all(
      [mover, kim, lee].map((member) => server.addSlot(member, { groupSize: 3 })),
    );
    const slot = await server.addSlot(kim, { date: FRIDAY, waitsForNew: true });
    await server.addSlot(lee, { date: FRIDAY });

    await server.backend.db.doc(`users/${mover.id}`).update(metresNorth(900));
    await sweep();
    await server.backend.db.doc(`slots/${trio[0].id}`).update(metresNorth(900));
    await sweep();

    expect(await stored(slot)).toMatchObject({ state: 'matched' });
  });

  test('takes them sooner when their meal turns 30 days old', async () => {
    const { slot, meetsAt } = await waitAfterMeetingOn(daysAfter(MONDAY, -29));

    expect(await stateAfterSweepAt(meetsAt + 30 * DAY - MINUTE, slot)).toBe('open');
    expect(await stateAfterSweepAt(meetsAt + 30 * DAY, slot)).toBe('matched');
  });
});

test.each([2, 4])('twenty saves for %i racing a sweep seat everybody once', async (groupSize) => {
  const members = await Promise.all(range(20).map(() => server.addMember()));
  const save = async (member) =>
    matchSavedSlots(server.backend, [await server.addSlot(member, { groupSize })]);

  await Promise.all([...members.map(save), sweep()]);

  const seated = (await server.list('matches')).flatMap(({ memberIds }) => memberIds);
  expect(seated.sort()).toEqual(members.map(({ id }) => id).sort());
});
