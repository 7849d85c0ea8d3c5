import { range } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { HELSINKI, metresNorth } from '@/dev/testing/fixtures';
import { addVenues } from '@/dev/testing/venues';

async function aSearchAmong(venues, kind = 'lunch') {
  const members = [await server.addMember(), await server.addMember()];
  const match = await server.addMatch(members, { kind }, { midpoint: HELSINKI });
  const stored = await addVenues(server.backend.db, venues);
  const search = (query, caller = members[0]) =>
    server.call(caller, 'searchVenues', { matchId: match.id, query });
  const namesFor = async (query) => (await search(query)).map(({ name }) => name);
  return { members, match, stored, search, namesFor };
}

const aRowOfDiners = (fromM) =>
  range(1100).map((index) => ({ name: `Diner ${index}`, ...metresNorth(-fromM - index) }));

test('returns a venue with its distance from the midpoint', async () => {
  const { stored, search } = await aSearchAmong([{ name: 'Nokka', ...metresNorth(300) }]);

  expect(await search('nokka')).toEqual([{ ...stored[0], distanceM: 300, isClosed: false }]);
});

test('finds names and cuisines however they are typed', async () => {
  const { namesFor } = await aSearchAmong([
    { name: 'Pääposti' },
    { name: 'Haru', cuisines: ['sushi'] },
    { name: '명동교자본점' },
  ]);

  expect(await namesFor('  PAAPOSTI ')).toEqual(['Pääposti']);
  expect(await namesFor('Sushi')).toEqual(['Haru']);
  expect(await namesFor('교자')).toEqual(['명동교자본점']);
});

test.each([
  ['lunch', ['Nokka']],
  ['coffee', ['Regatta']],
])('suggests what suits %s before any typing', async (kind, names) => {
  const venues = [{ name: 'Nokka' }, { name: 'Regatta', category: 'cafe' }];
  const { namesFor } = await aSearchAmong(venues, kind);

  expect(await namesFor(' ')).toEqual(names);
});

test('goes by the proposed time, unless it is given another', async () => {
  const venues = [{ name: 'Nokka', hours: Array(7).fill('12:30-15:00') }];
  const { members, match, search } = await aSearchAmong(venues);
  const later = { matchId: match.id, query: '', time: '12:30' };

  expect(await search('')).toEqual([]);
  expect(await server.call(members[0], 'searchVenues', later)).toHaveLength(1);
});

test('a diet changes the member’s own suggestions, and not their partner’s', async () => {
  const venues = [{ name: 'Grill' }, { name: 'Green', diets: ['vegan'], ...metresNorth(300) }];
  const { members, search } = await aSearchAmong(venues);
  const partnersBefore = await search('', members[1]);

  await server.backend.db.doc(`users/${members[0].id}`).update({ diet: 'vegan' });

  expect(await search('')).toMatchObject([{ name: 'Green' }, { name: 'Grill' }]);
  expect(await search('', members[1])).toEqual(partnersBefore);
});

test('finds nothing for a query without a letter or digit', async () => {
  const { search } = await aSearchAmong([{ name: 'Nokka' }]);

  expect(await search('?!')).toEqual([]);
});

test.each([0, 1600])('lists the nearest of a crowd that begins %i m away', async (fromM) => {
  const { namesFor } = await aSearchAmong(aRowOfDiners(fromM));

  expect(await namesFor('diner')).toEqual(range(20).map((index) => `Diner ${index}`));
});

test.each(['Diner Zeta', 'Dinerama'])('finds a far "%s" past a crowd of diners', async (name) => {
  const { namesFor } = await aSearchAmong([...aRowOfDiners(0), { name, ...metresNorth(2500) }]);

  expect(await namesFor(name)).toEqual([name]);
});

test('refuses somebody who is not in the match', async () => {
  const { search } = await aSearchAmong([{ name: 'Nokka' }]);

  await expect(search('', await server.addMember())).rejects.toMatchObject({ code: 'not-found' });
});

test('refuses an overlong query', async () => {
  const { search } = await aSearchAmong([]);

  await expect(search('a'.repeat(201))).rejects.toThrow('at most 200 characters');
});
