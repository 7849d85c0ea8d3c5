import { range } from 'es-toolkit';
import { geohashForLocation } from 'geofire-common';

import type { Bounds } from './bounds';

/** Every position in the bounds has a geohash from `from` to `to`, and so do some around it. */
export type GeohashRange = { bounds: Bounds; from: string; to: string };

/** A geohash halves the globe again and again. These are its grids in degrees, down to 20 km. */
const COARSE_GRIDS = range(11).map((halvings) => 180 / 2 ** halvings);

// A position right on a line has a geohash of the side before it.
const JUST_PAST = 1e-9;

/** Geohashes jump at a coarse line, so a range across it would take in places far away. */
function cutAtCoarsestLine(start: number, end: number) {
  const lines = COARSE_GRIDS.map((grid) => Math.ceil(start / grid) * grid);
  const line = lines.find((degrees) => degrees < end);
  if (line === undefined) return [{ start, end }];
  return [
    { start, end: line },
    { start: line, end },
  ];
}

/** The ranges that cover a box: mostly one, and at most four. */
export function geohashRanges(box: Bounds): GeohashRange[] {
  return cutAtCoarsestLine(box.south, box.north).flatMap(({ start: south, end: north }) =>
    cutAtCoarsestLine(box.west, box.east).map(({ start: west, end: east }) => ({
      bounds: { west, south, east, north },
      from: geohashForLocation([
        Math.min(south + JUST_PAST, north),
        Math.min(west + JUST_PAST, east),
      ]),
      to: geohashForLocation([north, east]),
    })),
  );
}
