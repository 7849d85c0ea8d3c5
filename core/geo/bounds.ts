import { EARTH_RADIUS_M, toDegrees, toRadians, type Position } from './position';

/** A box in degrees. It never spans the date line. */
export type Bounds = { west: number; south: number; east: number; north: number };

export function boundsAround({ lat, lng }: Position, reachM: number): Bounds {
  const latReach = toDegrees(reachM / EARTH_RADIUS_M);
  const lngReach = latReach / Math.cos(toRadians(lat));
  return {
    west: lng - lngReach,
    south: lat - latReach,
    east: lng + lngReach,
    north: lat + latReach,
  };
}

export function contains({ west, south, east, north }: Bounds, { lat, lng }: Position): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function intersects(a: Bounds, b: Bounds): boolean {
  return a.west <= b.east && b.west <= a.east && a.south <= b.north && b.south <= a.north;
}

export function centerOf({ west, south, east, north }: Bounds): Position {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}
