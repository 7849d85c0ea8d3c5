import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { aVenue } from '@/dev/testing/venues';

import { buildRegion } from '../buildRegion';
import { folderNameOf, readVenues, writeRegion, writeVenues } from '../regionFiles';
import { aPoint, aStreet, TOWN } from './town';

let maps;
beforeEach(() => {
  maps = mkdtempSync(path.join(tmpdir(), 'maps-'));
});
afterEach(() => rmSync(maps, { recursive: true }));

async function importTown(name, cafeName = 'Regatta') {
  const cafe = aPoint(0.002, 0.002, { amenity: 'cafe', name: cafeName });
  const region = await buildRegion([aStreet(), cafe], { stated: TOWN });
  writeRegion(region, { name, date: '2026-05-01' }, maps);
  return region;
}

const loadIndex = () => jest.requireActual(path.join(maps, 'index.js')).regions;

test('the index lists every imported region', async () => {
  await importTown('Old Town');
  await importTown('Harbour');

  expect(loadIndex().map(({ name }) => name)).toEqual(['Harbour', 'Old Town']);
});

test('the index gives back what was imported', async () => {
  const { names, tiles } = await importTown('Old Town');

  const [region] = loadIndex();
  expect(region.names()).toEqual(names);
  expect(JSON.stringify(region.tiles.near())).toBe(JSON.stringify(tiles.near));
});

test('loading the index reads no tiles and no names', async () => {
  await importTown('Old Town');
  for (const file of ['near', 'middle', 'far', 'names'])
    rmSync(path.join(maps, `old-town/${file}.json`));

  expect(loadIndex()).toMatchObject([{ name: 'Old Town', bounds: TOWN }]);
});

test('a region carries its licence and date', async () => {
  await importTown('Old Town');

  expect(loadIndex()).toMatchObject([
    { date: '2026-05-01', licence: expect.stringContaining('odbl') },
  ]);
});

test('importing under the same name replaces the region', async () => {
  await importTown('Old Town', 'Regatta');
  await importTown('old town', 'Ekberg');

  expect(readVenues(maps)).toMatchObject([{ name: 'Ekberg' }]);
});

test('a city of venues alone is seeded, and adds nothing to the app', async () => {
  await importTown('Old Town');
  writeVenues([aVenue()], 'Seoul', maps);
  await importTown('Old Town');

  expect(readVenues(maps)).toHaveLength(2);
  expect(loadIndex()).toHaveLength(1);
});

test('a venue in two imports is taken from the newer data', () => {
  writeVenues([aVenue({ id: 'n1', name: 'Before', dataDate: '2019-04-21' })], 'Centre', maps);
  writeVenues([aVenue({ id: 'n1', name: 'Now', dataDate: '2026-05-01' })], 'Whole city', maps);

  expect(readVenues(maps)).toMatchObject([{ name: 'Now' }]);
});

test.each([
  ['São Paulo', 'sao-paulo'],
  ["../King's Cross", 'kings-cross'],
])('the name "%s" gets the folder %s', (name, folder) => {
  expect(folderNameOf(name)).toBe(folder);
});

test.each(['', '..', '서울'])('the name "%s" is refused', (name) => {
  expect(() => folderNameOf(name)).toThrow('Latin letters');
});
