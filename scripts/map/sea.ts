import { isEqual, minBy, partition, sortBy } from 'es-toolkit';

import type { Bounds } from '@/core/geo/bounds';
import type { Layer } from '@/core/map/region';

import type { Line, Vertex } from './feature';
import { endsOf, joinLines, segmentsOf, type Segment } from './lines';
import type { Shape } from './survey';

/** A point of the region's border. `along` counts sides, clockwise from the north-west corner. */
type BorderPoint = { vertex: Vertex; along: number };

/** A stretch of coast that crosses the region. */
type Shore = { line: Line; entry: BorderPoint; exit: BorderPoint };

/** The shares of the way from `from` to `to` at which a value enters and leaves a range. */
function sharesWithin(from: number, to: number, min: number, max: number): [number, number] {
  if (from === to) return from >= min && from <= max ? [0, 1] : [1, 0];
  const shares = [(min - from) / (to - from), (max - from) / (to - from)];
  return [Math.min(...shares), Math.max(...shares)];
}

function clipSegment([a, b]: Segment, { west, south, east, north }: Bounds): Segment[] {
  const [entersLng, leavesLng] = sharesWithin(a[0], b[0], west, east);
  const [entersLat, leavesLat] = sharesWithin(a[1], b[1], south, north);
  const enters = Math.max(0, entersLng, entersLat);
  const leaves = Math.min(1, leavesLng, leavesLat);
  const at = (share: number): Vertex => [
    a[0] * (1 - share) + b[0] * share,
    a[1] * (1 - share) + b[1] * share,
  ];
  return enters < leaves ? [[at(enters), at(leaves)]] : [];
}

/** An extract may cut a coast a little short of its border, so this finds the nearest point. */
function toBorder([lng, lat]: Vertex, { west, south, east, north }: Bounds): BorderPoint {
  const eastward = (lng - west) / (east - west);
  const southward = (north - lat) / (north - south);
  const gap = Math.min(eastward, southward, 1 - eastward, 1 - southward);
  if (gap === southward) return { vertex: [lng, north], along: eastward };
  if (gap === 1 - eastward) return { vertex: [east, lat], along: 1 + southward };
  if (gap === 1 - southward) return { vertex: [lng, south], along: 3 - eastward };
  return { vertex: [west, lat], along: 4 - southward };
}

const clockwise = (from: BorderPoint, to: BorderPoint) => (to.along - from.along + 4) % 4;

function cornersBetween(from: BorderPoint, to: BorderPoint, bounds: Bounds): Vertex[] {
  const corners: BorderPoint[] = [
    { vertex: [bounds.west, bounds.north], along: 0 },
    { vertex: [bounds.east, bounds.north], along: 1 },
    { vertex: [bounds.east, bounds.south], along: 2 },
    { vertex: [bounds.west, bounds.south], along: 3 },
  ];
  const passed = corners.filter((corner) => clockwise(from, corner) < clockwise(from, to));
  return sortBy(passed, [(corner) => clockwise(from, corner)]).map(({ vertex }) => vertex);
}

/** Water lies to the right of a coast, so its outline goes on clockwise along the border. */
function outlineWater(shores: Shore[], bounds: Bounds): Line[] {
  const unused = new Set(shores);

  function outlineFrom(first: Shore): Line {
    const outline: Line = [];
    let shore = first;
    while (unused.delete(shore)) {
      const { entry, line, exit } = shore;
      shore = minBy([first, ...unused], (next) => clockwise(exit, next.entry));
      outline.push(
        entry.vertex,
        ...line,
        exit.vertex,
        ...cornersBetween(exit, shore.entry, bounds),
      );
    }
    return [...outline, first.entry.vertex];
  }

  return shores.flatMap((shore) => (unused.has(shore) ? [outlineFrom(shore)] : []));
}

function borderOf({ west, south, east, north }: Bounds): Line {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
    [west, north],
  ];
}

function areasOf(layer: Layer, rings: Line[]): Shape[] {
  return rings.map((ring) => ({
    layer,
    geometry: { type: 'MultiPolygon', coordinates: [[ring]] },
  }));
}

/** OpenStreetMap has no shape for the sea, only its coast. This makes the sea and its islands. */
export function seaShapes(coastlines: Line[], bounds: Bounds): Shape[] {
  const inside = coastlines.flatMap(segmentsOf).flatMap((segment) => clipSegment(segment, bounds));
  const [islands, crossings] = partition(joinLines(inside), (line) => isEqual(...endsOf(line)));
  const shores = crossings.map((line) => {
    const [start, end] = endsOf(line);
    return { line, entry: toBorder(start, bounds), exit: toBorder(end, bounds) };
  });

  const isAllAtSea = shores.length === 0 && islands.length > 0;
  const seas = isAllAtSea ? [borderOf(bounds)] : outlineWater(shores, bounds);
  return [...areasOf('sea', seas), ...areasOf('island', islands)];
}
