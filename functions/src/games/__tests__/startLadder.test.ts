import { omit, range } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { drawLadder } from '@/core/games/ladder';

const ROLES = ['Pays', 'Books the table', 'Leads the way'];

let kim, lee, max, match;

beforeEach(async () => {
  [kim, lee, max] = await Promise.all(['kim', 'lee', 'max'].map((id) => server.addMember({ id })));
  match = await server.addMatch([kim, lee, max]);
});

const start = (member, fields = {}) =>
  server.call(member, 'startLadder', {
    matchId: match.id,
    resultId: 'first',
    roles: ROLES,
    ...fields,
  });
const results = () => server.list(`matches/${match.id}/ladderResults`);

async function ladderMessages() {
  const messages = await server.list(`matches/${match.id}/messages`);
  return messages.filter(({ type }) => type === 'ladder');
}

test('the stored result is the one that its seed draws', async () => {
  await start(kim);

  const [result] = await results();
  expect(result).toMatchObject(drawLadder(result.seed, match.memberIds, ROLES));
});

test('the result goes to the chat', async () => {
  await start(kim);

  const [{ assignments }] = await results();
  expect(await ladderMessages()).toMatchObject([{ senderId: 'kim', payload: { assignments } }]);
});

test('a seed that the caller sends is ignored', async () => {
  await start(kim, { seed: 7 });

  const [{ seed }] = await results();
  expect(seed).not.toBe(7);
});

test('a retry makes no second game', async () => {
  await start(kim);
  const before = await results();

  await start(kim);

  expect(await results()).toEqual(before);
  expect(await ladderMessages()).toHaveLength(1);
});

test('a retry with other roles is told that the earlier ones stand', async () => {
  await start(kim);

  expect(await start(kim, { roles: ROLES.toReversed() })).toHaveProperty('keptEarlierRoles', true);
});

test('two runs that start at once get a number each', async () => {
  await Promise.all([start(kim), start(lee, { resultId: 'second' })]);

  expect((await results()).map(({ number }) => number).sort()).toEqual([1, 2]);
});

test('an extra role goes to nobody', async () => {
  await start(kim, { roles: [...ROLES, 'Takes the photo'] });

  const [{ assignments }] = await results();
  expect(assignments.map(({ userId }) => userId)).toEqual(match.memberIds);
});

test('a former member gets no role', async () => {
  const cards = omit(match.cards, ['max']);
  match = await server.addMatch([kim, lee, max], {}, { cards });

  await start(kim);

  expect(await results()).toMatchObject([{ assignments: [{ userId: 'kim' }, { userId: 'lee' }] }]);
});

test('fewer roles than members are refused', async () => {
  await expect(start(kim, { roles: ['Pays', 'Books the table'] })).rejects.toThrow(
    'Add a role for each of the 3 of you.',
  );
});

test('somebody outside the match cannot start one', async () => {
  await expect(start(await server.addMember())).rejects.toMatchObject({ code: 'not-found' });
});

test('a cancelled match has no games', async () => {
  match = await server.addMatch([kim, lee, max], {}, { state: 'cancelled' });

  await expect(start(kim)).rejects.toThrow('This match was cancelled');
});

test('a chat has twenty runs', async () => {
  for (const run of range(20)) await start(kim, { resultId: `run-${run}` });

  await expect(start(kim)).rejects.toMatchObject({ code: 'resource-exhausted' });
});
