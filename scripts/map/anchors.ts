import { groupBy, maxBy, uniqBy } from 'es-toolkit';

import { toDegrees } from '@/core/geo/position';
import { toWorld, worldWidthM, type Point } from '@/core/map/mercator';
import { TILE_UNITS, type Detail, type LabelKind } from '@/core/map/region';
import { tilesAcross } from '@/core/map/tileGrid';

import { positionAt, type Line } from './feature';
import { endsOf, joinLines } from './lines';
import type { Site, Street } from './survey';

/** A point where a name may be written. The point and the room are in units of the world. */
export type Anchor = Point & { text: string; kind: LabelKind; angle: number; room: number };

type Run = [Point, Point];

/** In tile units: how far a street may bend under its name, and the shortest run to hold one. */
const MAX_BEND = 8;
const MIN_RUN = 150;

const CROWD_DEGREES = 0.0005;

const lengthOf = ([a, b]: Run) => Math.hypot(b.x - a.x, b.y - a.y);
const middleOf = ([a, b]: Run) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

function distanceFrom([a, b]: Run, point: Point): number {
  if (lengthOf([a, b]) === 0) return lengthOf([a, point]);
  return Math.abs((b.x - a.x) * (point.y - a.y) - (b.y - a.y) * (point.x - a.x)) / lengthOf([a, b]);
}

/** Splits a line at its sharpest bend until every part is nearly straight. */
function straightRuns(points: Point[], maxBend: number): Run[] {
  const run = endsOf(points);
  const bend = maxBy(points, (point) => distanceFrom(run, point));
  if (!bend || distanceFrom(run, bend) <= maxBend) return [run];
  const at = points.indexOf(bend);
  return [points.slice(0, at + 1), points.slice(at)].flatMap((part) => straightRuns(part, maxBend));
}

/** A run, its halves, their halves and so on, so that some middle is in view at any zoom. */
function withHalves(run: Run, minLength: number): Run[] {
  if (lengthOf(run) < minLength) return [];
  const middle = middleOf(run);
  return [
    run,
    ...withHalves([run[0], middle], minLength),
    ...withHalves([middle, run[1]], minLength),
  ];
}

/** The ways of one street run in either direction. Turned to run east or north, they join up. */
function turnedAlike(line: Line): Line {
  const [start, end] = endsOf(line);
  const [eastward, northward] = [end[0] - start[0], end[1] - start[1]];
  const heading = Math.abs(eastward) > Math.abs(northward) ? eastward : northward;
  return heading < 0 ? line.toReversed() : line;
}

export function streetAnchors(streets: Street[], detail: Detail): Anchor[] {
  const unit = 1 / (tilesAcross(detail) * TILE_UNITS);
  return Object.entries(groupBy(streets, ({ name }) => name)).flatMap(([text, ways]) => {
    const kind = ways.some((way) => way.kind === 'avenue') ? 'avenue' : 'street';
    return joinLines(ways.map(({ line }) => turnedAlike(line)))
      .flatMap((line) => straightRuns(line.map(positionAt).map(toWorld), MAX_BEND * unit))
      .flatMap((run) => withHalves(run, MIN_RUN * unit))
      .map(([a, b]) => {
        const uprightAngle = toDegrees(Math.atan((b.y - a.y) / (b.x - a.x)));
        return { ...middleOf([a, b]), text, kind, angle: uprightAngle, room: lengthOf([a, b]) };
      });
  });
}

/** Of the eateries in one cell of about 50 m, no view has room for more than one. */
function crowdOf({ id, kind, position }: Site): string {
  const cell = [position.lat, position.lng].map((degrees) => Math.round(degrees / CROWD_DEGREES));
  return kind === 'food' ? String(cell) : id;
}

export function siteAnchors(sites: Site[]): Anchor[] {
  return uniqBy(sites, crowdOf).flatMap(({ name, kind, position, acrossM }) => {
    const room = acrossM / worldWidthM(position.lat);
    return kind === 'office' ? [] : [{ ...toWorld(position), text: name, kind, angle: 0, room }];
  });
}
