import { assert, double, property, record } from 'fast-check';

import { distanceM } from '@/core/geo/position';
import { snappedMidpoint, snapToGrid } from '@/core/geo/privacyGrid';
import { HELSINKI, metresNorth } from '@/dev/testing/fixtures';

const anywhere = record({
  lat: double({ min: -90, max: 90, noNaN: true }),
  lng: double({ min: -180, max: 180, noNaN: true }),
});

test('snapping moves a position by less than a cell, anywhere on Earth', () => {
  assert(
    property(anywhere, (position) => distanceM(position, snapToGrid(position)) < 250),
    { seed: 1 },
  );
});

test('a move within a cell leaves the midpoint as it was', () => {
  const middle = snapToGrid(HELSINKI);
  const partner = metresNorth(400);

  expect(snappedMidpoint([metresNorth(100, middle), partner])).toEqual(
    snappedMidpoint([metresNorth(-100, middle), partner]),
  );
});

test('the midpoint of neighbours across the date line lies between them', () => {
  const midpoint = snappedMidpoint([
    { lat: -16.8, lng: 179.998 },
    { lat: -16.8, lng: -179.998 },
  ]);

  expect(distanceM(midpoint, { lat: -16.8, lng: 180 })).toBeLessThan(200);
});
