import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { omit } from 'es-toolkit';

import { server } from '@/__tests__/support/server';
import { writeVenues } from '@/scripts/map/regionFiles';
import { seedVenues } from '@/scripts/map/seedVenues';

import { CAPTURED_AT, loadDocuments, matchOn, memberNamed } from '.';

const kim = memberNamed('Kim');
const { id: matchId } = matchOn('2027-01-12');
const maps = mkdtempSync(path.join(tmpdir(), 'maps-'));

beforeEach(async () => {
  server.clock.now = CAPTURED_AT;
  await loadDocuments(server.backend.db);
  // The importer of that release wrote each venue as it was stored, without its search terms.
  writeVenues([omit(await server.read('venues/kauppahalli'), ['terms'])], 'Turku', maps);
});
afterAll(() => rmSync(maps, { recursive: true }));

async function proposeById() {
  await server.call(kim, 'proposePlace', { matchId, proposalId: 'a', place: { name: 'Roof' } });
  const place = { venueId: 'kauppahalli' };
  await server.call(kim, 'proposePlace', { matchId, proposalId: 'b', place });
  return (await server.read(`matches/${matchId}`)).placeProposal.choice.name;
}

test('a venue’s id can be proposed before the venues are seeded again', async () => {
  expect(await proposeById()).toBe('Kauppahalli');
});

test('a venue’s id can be proposed after that too', async () => {
  await seedVenues(server.backend.db, maps);

  expect(await proposeById()).toBe('Kauppahalli');
});

test('seeding again makes the venues of an earlier import searchable', async () => {
  await seedVenues(server.backend.db, maps);

  const found = await server.call(kim, 'searchVenues', { matchId, query: 'kauppahali' });
  expect(found).toMatchObject([{ id: 'kauppahalli', diets: [], hours: null, isClosed: false }]);
});
