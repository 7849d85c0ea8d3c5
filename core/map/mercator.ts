import { clamp } from 'es-toolkit';

import { EARTH_RADIUS_M, toDegrees, toRadians, type Position } from '@/core/geo/position';

/** On the world's map, `x` runs east and `y` south, both from 0 to 1. On a screen, in points. */
export type Point = { x: number; y: number };

/** Where the square of the Web Mercator projection ends. */
const MAX_LAT = 85.05;

export function toWorld({ lat, lng }: Position): Point {
  const northing = Math.asinh(Math.tan(toRadians(clamp(lat, -MAX_LAT, MAX_LAT))));
  return { x: lng / 360 + 0.5, y: 0.5 - northing / (2 * Math.PI) };
}

export function toPosition({ x, y }: Point): Position {
  const aroundTheGlobe = x - Math.floor(x);
  return {
    lat: toDegrees(Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))),
    lng: (aroundTheGlobe - 0.5) * 360,
  };
}

/** How many metres the whole width of the map stands for at a latitude. */
export function worldWidthM(lat: number): number {
  return 2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(clamp(lat, -MAX_LAT, MAX_LAT)));
}
