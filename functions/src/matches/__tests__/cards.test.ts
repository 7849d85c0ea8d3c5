import { server } from '@/__tests__/support/server';
import { followProfile } from '@/functions/src/matches/cards';

let kim, lee;

beforeEach(async () => {
  [kim, lee] = [await server.addMember({ id: 'kim' }), await server.addMember({ id: 'lee' })];
});

const edit = async (fields) => ({
  before: kim,
  after: await server.addMember({ ...kim, ...fields }),
});
const kimsCards = async () => (await server.list('matches')).map(({ cards }) => cards.kim);

test('a profile edit reaches all the member’s matches', async () => {
  await server.addMatch([kim, lee]);
  await server.addMatch([kim, lee], {}, { state: 'done' });

  await followProfile(server.backend, await edit({ team: 'Design' }));

  expect(await kimsCards()).toMatchObject([{ team: 'Design' }, { team: 'Design' }]);
});

test('an event that comes late does not bring an old name back', async () => {
  await server.addMatch([kim, lee]);
  const older = await edit({ displayName: 'Kimi' });
  await followProfile(server.backend, await edit({ displayName: 'Kimberly' }));

  await followProfile(server.backend, older);

  expect(await kimsCards()).toMatchObject([{ displayName: 'Kimberly' }]);
});

test('an erased card stays erased', async () => {
  await server.addMatch([kim, lee], {}, { cards: {} });

  await followProfile(server.backend, await edit({ displayName: 'Kimi' }));

  expect(await kimsCards()).toEqual([undefined]);
});
