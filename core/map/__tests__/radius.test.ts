import { RADIUS_M, RADIUS_STEPS_M } from '@/core/model/slot';
import { HELSINKI, metresNorth } from '@/dev/testing/fixtures';

import { describePlacesToEat, describeRadius, ringShare } from '../radius';
import { aPlace, aRegion } from './aRegion';

const town = aRegion({
  places: [
    aPlace('Ekberg', 'food', { north: 250 }),
    aPlace('Regatta', 'food', { north: 499 }),
    aPlace('Nokka', 'food', { north: 501 }),
    aPlace('Ateneum', 'landmark'),
  ],
});

test('the steps span the allowed radii and stop at the default', () => {
  expect(RADIUS_STEPS_M).toEqual(expect.arrayContaining(Object.values(RADIUS_M)));
});

test('the ring grows with each step and still fits the map', () => {
  const shares = RADIUS_STEPS_M.map(ringShare);

  expect(shares).toEqual([...new Set(shares)].sort());
  expect(ringShare(RADIUS_M.max)).toBeLessThan(1);
});

test.each([
  [500, '500\u00a0m · about 6 min on foot'],
  [1250, '1.25\u00a0km · about 16 min on foot'],
  [3000, '3\u00a0km · about 38 min on foot'],
])('%i m reads "%s"', (radiusM, text) => {
  expect(describeRadius(radiusM)).toBe(text);
});

test.each([
  [200, 'No places to eat on the map here'],
  [300, '1 place to eat in this radius'],
  [500, '2 places to eat in this radius'],
])('a ring of %i m has "%s"', (radiusM, text) => {
  expect(describePlacesToEat([town], HELSINKI, radiusM)).toBe(text);
});

test('a ring that reaches past the map gives its count as a minimum', () => {
  expect(describePlacesToEat([town], HELSINKI, 1500)).toBe(
    'At least 3 places to eat in this radius',
  );
});

test('a ring off the map claims no count', () => {
  expect(describePlacesToEat([town], metresNorth(9000), 500)).toBe(
    'Places to eat aren’t mapped here',
  );
});

test('overlapping regions count a place once', () => {
  expect(describePlacesToEat([town, town], HELSINKI, 300)).toBe('1 place to eat in this radius');
});
