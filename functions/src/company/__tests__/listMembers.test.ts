import { range } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { addListed } from '@/dev/testing/directory';

let admin;

beforeEach(async () => {
  await server.addCompany({ verified: true });
  admin = await server.addMember({ isAdmin: true });
});

const add = (members) => addListed(server.backend.db, members);
const list = (fields = {}) =>
  server.call(admin, 'listMembers', { status: 'active', query: '', after: '', ...fields });
const namesIn = async (fields?) =>
  (await list(fields)).members.map(({ displayName }) => displayName);

test('orders by name, whatever its case or accents', async () => {
  await add(['Zoe', 'émile', 'Anna Berg', 'Anna', 'Fay'].map((displayName) => ({ displayName })));

  expect(await namesIn()).toEqual(['Anna', 'Anna Berg', 'émile', 'Fay', 'Zoe']);
});

test('shows nothing of a member but who they are', async () => {
  await add([{ id: 'lee', displayName: 'Lee', team: 'Design' }]);

  expect((await list()).members).toEqual([
    {
      id: 'lee',
      displayName: 'Lee',
      team: 'Design',
      email: 'lee@acme.test',
      photoUrl: null,
      isAdmin: false,
      hasLapsed: false,
    },
  ]);
});

test.each([
  ['MAKINEN', 'Zoë Mäkinen'],
  ['  mäki   zoe ', 'Zoë Mäkinen'],
  ['Zoe\u0308', 'Zoë Mäkinen'],
  ['finance', 'Zoë Mäkinen'],
  ['ZM+lunch@Acme.test', 'Zoë Mäkinen'],
  ['obrien', 'Seán O’Brien'],
  ['민준', '김민준'],
  ['γιωργος', 'Γιώργος'],
  ['ΓΙΩΡΓΟΣ', 'Γιώργος'],
])('"%s" finds %s', async (query, name) => {
  await add([
    { id: 'zm', displayName: 'Zoë Mäkinen', team: 'Finance' },
    { displayName: 'Seán O’Brien' },
    { displayName: '김민준' },
    { displayName: 'Γιώργος' },
  ]);

  expect(await namesIn({ query })).toEqual([name]);
});

test('a search reads on past a page of near misses', async () => {
  await add([...range(45).map(() => ({ displayName: 'Martin' })), { displayName: 'Martta' }]);

  expect(await namesIn({ query: 'martta' })).toEqual(['Martta']);
});

test('pages hold every member once, also when they share a name', async () => {
  const added = await add(range(50).map(() => ({ displayName: 'Kim' })));

  const first = await list();
  const second = await list({ after: first.next });

  const idsOf = (members) => members.map(({ id }) => id).sort();
  expect(idsOf([...first.members, ...second.members])).toEqual(idsOf(added));
  expect(second.next).toBeNull();
});

test('removed members have a list of their own', async () => {
  await add([{ displayName: 'Lee' }, { displayName: 'Rem', status: 'removed' }]);

  expect(await namesIn({ status: 'removed' })).toEqual(['Rem']);
});

test('the count leaves out whoever is locked out', async () => {
  await add([{}, {}, { status: 'removed' }, { status: 'suspended' }]);

  expect(await server.call(admin, 'countMembers', {})).toEqual({ count: 2 });
});

test('a search without a letter or a digit finds nobody', async () => {
  await add([{ displayName: 'Lee' }]);

  expect(await namesIn({ query: '!!!' })).toEqual([]);
});

test('lapsed members can be listed alone', async () => {
  await add([{ displayName: 'Lee' }, { displayName: 'Gone', emailState: 'lapsed' }]);

  expect(await namesIn({ status: 'lapsed' })).toEqual(['Gone']);
});
