import { range } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { addListed } from '@/dev/testing/directory';
import { aPost } from '@/dev/testing/slots';
import { followMergedTeams } from '@/functions/src/profile/mergedTeams';

let admin;

beforeEach(async () => {
  await server.addCompany({ verified: true });
  admin = await server.addMember({ isAdmin: true, team: '' });
});

const addMembersOf = (...teams) =>
  addListed(
    server.backend.db,
    teams.map((team) => ({ team })),
  );
const rename = (from, to) => server.call(admin, 'renameTeam', { from, to });

async function counts() {
  const { teams } = await server.call(admin, 'countTeams', {});
  return teams.map(({ name, memberCount }) => `${name}: ${memberCount}`);
}

async function teamAfterTyping(team) {
  const ref = server.backend.db.doc(`users/${(await server.addMember()).id}`);
  const before = await ref.get();
  await ref.update({ team });
  await followMergedTeams.run(server.backend, { before, after: await ref.get() });
  return (await ref.get()).get('team');
}

test('two spellings of one team are not matched', async () => {
  for (const member of await addMembersOf('Payments', 'Payments team')) {
    await server.call(member, 'postSlots', aPost());
  }

  expect(await server.list('matches')).toEqual([]);
});

test('a team is counted over its spellings, under the commonest', async () => {
  await addMembersOf('Front-end', 'Frontend', 'Frontend', 'Constructor');

  expect(await counts()).toEqual(['Constructor: 1', 'Frontend: 3']);
});

test('a team that is larger than a page is counted and renamed whole', async () => {
  await addMembersOf('Brand', ...range(260).map(() => 'Dev'), 'Legal');

  await rename('Dev', 'Engineering');

  expect(await counts()).toEqual(['Brand: 1', 'Engineering: 260', 'Legal: 1']);
});

test('a rename reaches every spelling', async () => {
  await addMembersOf('HR', 'H.R.', 'The HR team');

  await rename('HR', 'People');

  expect(await counts()).toEqual(['People: 3']);
});

test('renaming a team to another merges the two', async () => {
  await addMembersOf('Dev', 'Engineering');

  await rename('Dev', 'Engineering');

  expect(await counts()).toEqual(['Engineering: 2']);
});

test('any spelling of a merged name leads to its team', async () => {
  await rename('Dev', 'Engineering');

  expect(await teamAfterTyping('dev team')).toBe('Engineering');
});

test('a merged name follows a later rename', async () => {
  await rename('Dev', 'Engineering');
  await rename('Engineering', 'Technology');

  expect(await teamAfterTyping('Dev')).toBe('Technology');
});

test('a name that is taken into use again leads nowhere else', async () => {
  await rename('Dev', 'Engineering');
  await rename('Engineering', 'Dev');

  expect(await teamAfterTyping('Dev')).toBe('Dev');
});
