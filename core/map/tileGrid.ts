import { range } from 'es-toolkit';

import type { Point } from './mercator';
import type { Detail } from './region';

export const TILE_ZOOM: Record<Detail, number> = { near: 16, middle: 14, far: 12 };

export function detailAt(metresPerPoint: number): Detail {
  if (metresPerPoint <= 3.2) return 'near';
  return metresPerPoint <= 10 ? 'middle' : 'far';
}

export const tilesAcross = (detail: Detail) => 2 ** TILE_ZOOM[detail];

export const tileKey = ({ x, y }: Point) => `${x}/${y}`;

/** The column and row of the tile that holds a point of the world. */
export function tileAt({ x, y }: Point, detail: Detail): Point {
  return { x: Math.floor(x * tilesAcross(detail)), y: Math.floor(y * tilesAcross(detail)) };
}

export function tilesBetween(northWest: Point, southEast: Point, detail: Detail): Point[] {
  const first = tileAt(northWest, detail);
  const last = tileAt(southEast, detail);
  return range(first.y, last.y + 1).flatMap((y) =>
    range(first.x, last.x + 1).map((x) => ({ x, y })),
  );
}
