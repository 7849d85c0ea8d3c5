import { Timestamp } from 'firebase-admin/firestore';

import { server } from '@/__tests__/support/server';
import { DAY } from '@/core/time/durations';
import { followBlocks } from '@/functions/src/safety/followBlocks';
import { findOrCreateUser } from '@/functions/src/signIn/findOrCreateUser';

let kim, lee, match;

beforeEach(async () => {
  kim = await server.addMember({ id: 'kim' });
  lee = await server.addMember({ id: 'lee' });
  match = await server.addMatch([kim, lee]);
});

/** Writes Kim's block on Lee, and returns the delivery of that event. */
async function write(change) {
  const ref = server.backend.db.doc('blocks/kim_lee');
  const before = await ref.get();
  await change(ref);
  const after = await ref.get();
  return () => followBlocks.run(server.backend, { before, after });
}

const writeBlock = () =>
  write((ref) =>
    ref.set({ blockerId: 'kim', blockedId: 'lee', matchId: match.id, createdAt: Timestamp.now() }),
  );
const writeLift = () => write((ref) => ref.delete());
const block = async () => (await writeBlock())();
const lift = async () => (await writeLift())();

const stateOf = async (path) => (await server.read(path)).state;
const cancellationsOfKim = async () => (await server.read('users/kim')).cancellations;

test('a block cancels the upcoming match of the two', async () => {
  await block();

  expect(await server.read(`matches/${match.id}`)).toMatchObject({
    state: 'cancelled',
    cancelledBy: 'kim',
  });
});

test('both get their slots back', async () => {
  await block();

  expect(await server.list('slots')).toMatchObject([{ state: 'open' }, { state: 'open' }]);
});

test('the match reads the same as after a cancellation', async () => {
  const other = await server.addMatch([kim, await server.addMember()], { date: '2027-01-12' });
  await server.call(kim, 'cancelMatch', { matchId: other.id });
  const { state, endReason, cancelledBy } = await server.read(`matches/${other.id}`);

  await block();

  expect(await server.read(`matches/${match.id}`)).toMatchObject({ state, endReason, cancelledBy });
});

test('a match with somebody else stays', async () => {
  const other = await server.addMatch([kim, await server.addMember()], { date: '2027-01-12' });

  await block();

  expect(await stateOf(`matches/${other.id}`)).toBe('proposed');
});

test('a block that is kept counts against nobody', async () => {
  await block();

  expect(await server.list('users')).toMatchObject([{ cancellations: [] }, { cancellations: [] }]);
});

test('lifting it within 30 days counts each match that it ended', async () => {
  await server.addMatch([kim, lee], { date: '2027-01-12' });
  await block();
  server.clock.now += 29 * DAY;

  await lift();

  expect(await cancellationsOfKim()).toHaveLength(2);
});

test('lifting it after 30 days counts nothing', async () => {
  await block();
  server.clock.now += 30 * DAY;

  await lift();

  expect(await cancellationsOfKim()).toEqual([]);
});

test('lifting a block that ended no match counts nothing', async () => {
  server.clock.now += DAY;
  await block();

  await lift();

  expect(await cancellationsOfKim()).toEqual([]);
});

test('a lifting that is delivered twice counts once', async () => {
  await block();
  const deliver = await writeLift();

  await deliver();
  await deliver();

  expect(await cancellationsOfKim()).toHaveLength(1);
});

test('a block that is delivered after its lifting ends nothing', async () => {
  const deliverBlock = await writeBlock();
  await lift();

  await deliverBlock();

  expect(await stateOf(`matches/${match.id}`)).toBe('proposed');
});

test('the next sweep matches the two once the block is lifted', async () => {
  const waiting = { date: '2027-01-13', dueAt: null };
  const slot = await server.addSlot(kim, waiting);
  await server.addSlot(lee, waiting);
  await block();

  await lift();
  await server.sweep();

  expect(await stateOf(`slots/${slot.id}`)).toBe('matched');
});

test('a block on a former member reaches the account that they have opened since', async () => {
  await server.call(lee, 'deleteAccount', { erasesMessages: false });
  const returned = await findOrCreateUser(server.backend, lee.email);

  await block();

  expect(await server.list('blocks')).toMatchObject([
    { blockedId: returned.id, formerIds: ['lee'] },
  ]);
});
