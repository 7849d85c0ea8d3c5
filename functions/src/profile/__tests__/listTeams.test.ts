import { range } from 'es-toolkit';

import { server } from '@/__tests__/support/server';

async function teamsSeenAmong(colleagues) {
  await Promise.all(colleagues.map((fields) => server.addMember(fields)));
  const newcomer = await server.addMember({ team: '' });
  return (await server.call(newcomer, 'listTeams', {})).teams;
}

test('lists a team once, however it was spelled', async () => {
  expect(await teamsSeenAmong([{ team: 'Design' }, { team: 'design' }])).toEqual(['Design']);
});

test('lists no team of another company', async () => {
  expect(await teamsSeenAmong([{ team: 'Mergers', companyId: 'other' }])).toEqual([]);
});

test('finds a small team behind a large one', async () => {
  const engineers = range(25).map(() => ({ team: 'Engineering' }));

  expect(await teamsSeenAmong([...engineers, { team: 'Legal' }])).toEqual(['Engineering', 'Legal']);
});
