import { server } from '@/__tests__/support/server';
import { addVenues } from '@/dev/testing/venues';
import { seedVenues } from '@/scripts/map/seedVenues';

test('makes the bundled venues searchable', async () => {
  const members = [await server.addMember(), await server.addMember()];
  const { id: matchId } = await server.addMatch(members);

  await seedVenues(server.backend.db);

  const found = await server.call(members[0], 'searchVenues', { matchId, query: 'kappeli' });
  expect(found).toMatchObject([{ name: 'Kappeli', category: 'restaurant' }]);
});

test('stores each venue once when it runs twice', async () => {
  await seedVenues(server.backend.db);
  const count = await seedVenues(server.backend.db);

  expect(await server.list('venues')).toHaveLength(count);
});

test('removes a venue that no region holds any more', async () => {
  const [closed] = await addVenues(server.backend.db, [{ name: 'Closed Down' }]);

  await seedVenues(server.backend.db);

  expect(await server.read(`venues/${closed.id}`)).toBeUndefined();
  expect(JSON.stringify(await server.list('venueCells'))).not.toContain('Closed Down');
});
