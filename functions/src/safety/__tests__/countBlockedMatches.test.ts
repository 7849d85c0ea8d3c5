import { server } from '@/__tests__/support/server';
import { BLOCK_SETTLES_AFTER_MS } from '@/core/model/block';
import { followBlocks } from '@/functions/src/safety/followBlocks';

let kim, lee;

const countFor = async (member, blockedId) =>
  (await server.call(member, 'countBlockedMatches', { blockedId })).count;

beforeEach(async () => {
  kim = await server.addMember({ id: 'kim' });
  lee = await server.addMember({ id: 'lee' });
  await server.addMatch([kim, lee]);
  await server.addMatch([kim, lee], { date: '2027-01-12' });
  const block = server.backend.db.doc('blocks/kim_lee');
  await block.set({ blockerId: 'kim', blockedId: 'lee' });
  await followBlocks.run(server.backend, { before: undefined, after: await block.get() });
});

test('the blocker learns how many matches their block ended', async () => {
  expect(await countFor(kim, 'lee')).toBe(2);
});

test('they no longer count after 30 days', async () => {
  server.clock.now += BLOCK_SETTLES_AFTER_MS;

  expect(await countFor(kim, 'lee')).toBe(0);
});

test('the blocked member learns nothing', async () => {
  expect(await countFor(lee, 'kim')).toBe(0);
});

test.each([
  ['a lapsed admin', { emailState: 'lapsed' }],
  ['another company’s admin', { companyId: 'other' }],
])('%s learns nothing', async (_, fields) => {
  expect(await countFor(await server.addMember({ isAdmin: true, ...fields }), 'lee')).toBe(0);
});
