import * as fc from 'fast-check';
import { geohashForLocation } from 'geofire-common';

import { contains } from '@/core/geo/bounds';
import { geohashRanges } from '@/core/geo/geohashRanges';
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

const rangesOf = (searches) => searchAreas(searches).flatMap(({ box }) => geohashRanges(box));

function rangesScanning({ lat, lng }, searches) {
  const geohash = geohashForLocation([lat, lng]);
  return rangesOf(searches).filter(({ from, to }) => from <= geohash && geohash <= to);
}

const rangesReading = (position, searches) =>
  rangesScanning(position, searches).filter(({ bounds }) => contains(bounds, position));

test('the index finds a slot on the edge of the radius, anywhere on Earth', () => {
  assertEverywhere(([own, edge]) => {
    expect(nearbyFinder([{ slot: { ...slot, ...edge } }])(own)).toHaveLength(1);
  });
});

test('exactly one query reads a slot on the edge of the radius, anywhere on Earth', () => {
  assertEverywhere(([own, edge]) => {
    expect(rangesReading(edge, [own, { ...own, radiusM: 200 }])).toHaveLength(1);
  });
});

test('more dates at one location take no more queries', () => {
  const dates = ['2027-01-11', '2027-01-18'];

  expect(searchAreas(dates.map((date) => ({ ...slot, date })))).toEqual(
    searchAreas([slot]).map((area) => ({ ...area, dates })),
  );
});

test('a search within a wider one takes no more queries', () => {
  const wide = { ...slot, radiusM: 3000 };

  expect(searchAreas([wide, { ...slot, ...metresNorth(900) }])).toEqual(searchAreas([wide]));
});

test('reads the row of cells that geofire’s own ranges skip at some radii', () => {
  const own = { ...slot, lat: -5.38335, lng: 100, radiusM: 2411 };

  expect(rangesReading(metresNorth(2411, own), [own])).toHaveLength(1);
});

test('searches that a third one bridges become one area', () => {
  const searches = [0, 1600, 800].map((metres) => ({ ...slot, ...metresNorth(metres) }));

  expect(searchAreas(searches)).toHaveLength(1);
});

describe.each([
  ['Greenwich', { lat: 51.478, lng: 0 }],
  ['the equator', { lat: 0, lng: 32.6 }],
  ['the crossing of both', { lat: 0, lng: 0 }],
  ['the date line', { lat: -16.8, lng: 180 }],
])('at %s, where geohashes jump', (_, position) => {
  const searches = [{ ...slot, ...position }];

  test('exactly one query reads a slot right on the line', () => {
    expect(rangesReading(position, searches)).toHaveLength(1);
  });

  test('no query scans a slot that is over 60 km away', () => {
    const farAway = fc
      .tuple(fc.integer({ min: 60_000, max: 5_000_000 }), fc.nat(359))
      .map(([metres, bearing]) => walk(position, metres, bearing));
    const scansNothing = (far) => void expect(rangesScanning(far, searches)).toEqual([]);

    fc.assert(fc.property(farAway, scansNothing), { seed: 7, numRuns: 500 });
  });
});

test('a box that passes the date line by a hair has valid ranges', () => {
  const own = { ...slot, lat: 0, lng: -179.9954943992 };

  expect(rangesReading(own, [own])).toHaveLength(1);
});
