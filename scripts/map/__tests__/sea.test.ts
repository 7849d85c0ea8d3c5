import { chunk } from 'es-toolkit';

import { segmentsOf } from '../lines';
import { seaShapes } from '../sea';

const BOUNDS = { west: 0, south: 0, east: 3, north: 3 };

function covers({ geometry }, x, y) {
  const crossings = segmentsOf(geometry.coordinates[0][0]).filter(
    ([[ax, ay], [bx, by]]) => ay > y !== by > y && x < ax + ((y - ay) / (by - ay)) * (bx - ax),
  );
  return crossings.length % 2 === 1;
}

/** The region in three rows from north to south, with ~ for sea and # for land. */
function chartOf(...coasts) {
  const shapes = seaShapes(
    coasts.map((numbers) => chunk(numbers, 2)),
    BOUNDS,
  );
  const markAt = (x, y) =>
    shapes.findLast((shape) => covers(shape, x, y))?.layer === 'sea' ? '~' : '#';
  return [2.5, 1.5, 0.5].map((y) => [0.5, 1.5, 2.5].map((x) => markAt(x, y)).join(''));
}

test('a region without a coast is land', () => {
  expect(chartOf()).toEqual(['###', '###', '###']);
});

test('the sea lies to the right of its coast', () => {
  expect(chartOf([-1, 1, 4, 1])).toEqual(['###', '###', '~~~']);
  expect(chartOf([4, 1, -1, 1])).toEqual(['~~~', '~~~', '###']);
});

test('ways of one coast join up in any order', () => {
  expect(chartOf([2, 1, 2, 4], [1, 4, 1, 1], [1, 1, 2, 1])).toEqual(['~#~', '~#~', '~~~']);
});

test('a strait runs between two coasts', () => {
  expect(chartOf([1, -1, 1, 4], [2, 4, 2, -1])).toEqual(['#~#', '#~#', '#~#']);
});

test('a coast that leaves the region and returns makes two seas', () => {
  expect(chartOf([1, 4, 1, -1, 2, -1, 2, 4])).toEqual(['~#~', '~#~', '~#~']);
});

test('an island has sea all around it', () => {
  expect(chartOf([1, 1, 2, 1, 2, 2, 1, 2, 1, 1])).toEqual(['~~~', '~#~', '~~~']);
});

test('a coast that the extract cut short goes on to the border', () => {
  expect(chartOf([0.1, 1, 2.9, 1])).toEqual(['###', '###', '~~~']);
});
