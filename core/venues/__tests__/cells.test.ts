import { range } from 'es-toolkit';

import { contains } from '@/core/geo/bounds';
import { HELSINKI, metresNorth } from '@/dev/testing/fixtures';
import { aVenue } from '@/dev/testing/venues';

import { areaIdsInReach, cellIdsInReach, splitIntoCells } from '../cells';

/** A street of 8 km that runs north from Helsinki. */
const street = range(2000).map((index) => aVenue(metresNorth(index * 4)));

test('each venue lies in one cell, within its bounds', () => {
  const placed = splitIntoCells(street).flatMap(({ bounds, venues }) =>
    venues.filter((venue) => contains(bounds, venue)),
  );

  expect(placed).toEqual(street);
});

test('a crowd at one point is split too', () => {
  expect(splitIntoCells(range(1001).map(() => aVenue()))).toHaveLength(3);
});

test('a search takes the nearest cell first, and none beyond its reach', () => {
  const cells = splitIntoCells(street).map(({ bounds }, index) => ({ id: index, bounds }));

  expect(cellIdsInReach(cells, metresNorth(7000))).toEqual([3, 4, 2]);
});

test.each([
  [HELSINKI, ['60,24']],
  [{ lat: 51.5, lng: -0.01 }, ['51,-1', '51,0']],
  [{ lat: -16.5, lng: 179.99 }, ['-17,-180', '-17,179', '-17,180']],
])('a search at %j reads the areas %j', (center, ids) => {
  expect(areaIdsInReach(center)).toEqual(ids);
});
