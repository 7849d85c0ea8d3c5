import * as fc from 'fast-check';
import { geohashForLocation } from 'geofire-common';

import { EARTH_RADIUS_M, toDegrees, toRadians } from '@/core/geo/position';
import { aSlot, aUser, metresNorth } from '@/dev/testing/fixtures';

import { nearbyFinder } from '../nearby';
import { searchAreas } from '../searchAreas';

const { sin, cos, asin, atan2 } = Math;
const slot = aSlot(aUser());

function walk(from, metres, bearingDegrees) {
  const [lat, bearing, arc] = [
    toRadians(from.lat),
    toRadians(bearingDegrees),
    metres / EARTH_RADIUS_M,
  ];
  const end = asin(sin(lat) * cos(arc) + cos(lat) * sin(arc) * cos(bearing));
  const turn = atan2(
    sin(bearing) * sin(arc),
    cos(lat) * cos(arc) - sin(lat) * sin(arc) * cos(bearing),
  );
  return { lat: toDegrees(end), lng: ((from.lng + toDegrees(turn) + 540) % 360) - 180 };
}

/** Degrees up to the limit on either side, often close to it. */
function degreesUpTo(limit) {
  const shortfalls = [limit, 1, 0.03].map((degrees) => fc.nat(degrees * 100_000));
  return fc
    .tuple(fc.constantFrom(1, -1), fc.oneof(...shortfalls))
    .map(([sign, shortfall]) => sign * (limit - shortfall / 100_000));
}

const slotAndEdge = fc
  .record({
    lat: degreesUpTo(90),
    lng: degreesUpTo(180),
    radiusM: fc.integer({ min: 200, max: 3000 }),
    bearing: fc.nat(359),
  })
  .map(({ bearing, ...place }) => [{ ...slot, ...place }, walk(place, place.radiusM, bearing)]);

const assertEverywhere = (check) =>
  fc.assert(fc.property(slotAndEdge, check), { seed: 7, numRuns: 2000 });

function areasHolding({ lat, lng }, searches) {
  const geohash = geohashForLocation([lat, lng]);
  return searchAreas(searches).filter(({ from, to }) => from <= geohash && geohash < to);
}

test('the index finds a slot on the edge of the radius, anywhere on Earth', () => {
  assertEverywhere(([own, edge]) => {
    expect(nearbyFinder([{ slot: { ...slot, ...edge } }])(own)).toHaveLength(1);
  });
});

test('exactly one query reads a slot on the edge of the radius, anywhere on Earth', () => {
  assertEverywhere(([own, edge]) => {
    expect(areasHolding(edge, [own, { ...own, radiusM: 200 }])).toHaveLength(1);
  });
});

test('more dates at one spot take no more queries', () => {
  const dates = ['2027-01-11', '2027-01-18'];

  expect(searchAreas(dates.map((date) => ({ ...slot, date })))).toEqual(
    searchAreas([slot]).map((area) => ({ ...area, dates })),
  );
});

test('a search within a wider one takes no more queries', () => {
  const wide = { ...slot, radiusM: 3000 };

  expect(searchAreas([wide, { ...slot, ...metresNorth(900) }])).toEqual(searchAreas([wide]));
});

test('reads the row of cells that the library skips at some radii', () => {
  const own = { ...slot, lat: -5.38335, lng: 100, radiusM: 2411 };

  expect(areasHolding(metresNorth(2411, own), [own])).toHaveLength(1);
});
