import { server } from '@/__tests__/support/server';
import { candidatesIn } from '@/core/matching/pool';
import { blockId } from '@/core/model/block';
import { metresNorth } from '@/dev/testing/fixtures';

import { bookGroup } from '../bookGroup';

let kim, lee, kimsSlot, group;

beforeEach(async () => {
  [kim, lee] = [await server.addMember(), await server.addMember()];
  kimsSlot = await server.addSlot(kim, { date: '2027-01-15', waitsForNew: true });
  const slots = [kimsSlot, await server.addSlot(lee, { date: '2027-01-15' })];
  group = candidatesIn({ slots, users: [kim, lee], blocks: [], meetings: [], cancellations: [] });
});

const book = () => bookGroup(server.backend, group, 'batch');
const write = (path, fields) => server.backend.db.doc(path).set(fields, { merge: true });

test('books a group for which nothing has changed', async () => {
  expect(await book()).toBe(true);
  expect(await server.list('matches')).toMatchObject([{ memberIds: [kim.id, lee.id] }]);
});

test.each([
  ['a slot was deleted', () => write(`slots/${kimsSlot.id}`, { state: 'cancelled' })],
  ['a slot was edited', () => write(`slots/${kimsSlot.id}`, { kind: 'coffee' })],
  ['a member was removed', () => write(`users/${kim.id}`, { status: 'removed' })],
  ['a member joined the other’s team', () => write(`users/${kim.id}`, { team: lee.team })],
  ['a member moved away', () => write(`users/${kim.id}`, metresNorth(900))],
  ['they were matched for another date', () => server.addMatch([kim, lee])],
  [
    'one cancelled on the other for that date',
    () =>
      server.addMatch(
        [kim, lee],
        { date: kimsSlot.date },
        { state: 'cancelled', cancelledBy: lee.id },
      ),
  ],
  ['the window passed', () => (server.clock.now = kimsSlot.endsAt)],
  [
    'one blocked the other',
    () => write(`blocks/${blockId(lee.id, kim.id)}`, { blockerId: lee.id, blockedId: kim.id }),
  ],
])('books nothing if, since the plan, %s', async (_, change) => {
  await change();

  expect(await book()).toBe(false);
  expect(await server.read(`slots/${kimsSlot.id}`)).toMatchObject({ matchId: null });
});

test.each([
  ['edited', (slot) => slot.update({ radiusM: 200 })],
  ['erased', (slot) => slot.delete()],
])('books nothing if a slot is %s in the middle of the booking', async (_, change) => {
  const { db } = server.backend;
  jest.spyOn(db, 'runTransaction').mockImplementationOnce((booking) =>
    db.runTransaction(async (tx) => {
      const isReadyToCommit = await booking(tx);
      await change(db.doc(`slots/${kimsSlot.id}`));
      return isReadyToCommit;
    }),
  );

  expect(await book()).toBe(false);
  expect(await server.list('matches')).toEqual([]);
});
