import { EARTH_RADIUS_M, toDegrees, toRadians, type Position } from './position';

/** A box in degrees. */
export type Bounds = { west: number; south: number; east: number; north: number };

/** Near the date line it reaches past 180°, and so holds nothing from the other side. */
export function boundsAround({ lat, lng }: Position, reachM: number): Bounds {
  const latReach = toDegrees(reachM / EARTH_RADIUS_M);
  const [south, north] = [Math.max(-90, lat - latReach), Math.min(90, lat + latReach)];
  // A degree of longitude is shortest at the edge nearest to the pole.
  const lngReach = latReach / Math.cos(toRadians(Math.max(-south, north)));
  return { west: lng - lngReach, south, east: lng + lngReach, north };
}

/** The boxes that hold a circle and its edge anywhere on Earth: one, or two at the date line. */
export function boxesAround(center: Position, radiusM: number): Bounds[] {
  const box = boundsAround(center, radiusM + 1);
  const between = (west: number, east: number) => ({ ...box, west, east });
  if (box.east - box.west >= 360) return [between(-180, 180)];
  if (box.west < -180) return [between(-180, box.east), between(box.west + 360, 180)];
  if (box.east > 180) return [between(-180, box.east - 360), between(box.west, 180)];
  return [box];
}

export function enclosing(boxes: Bounds[]): Bounds {
  return {
    west: Math.min(...boxes.map(({ west }) => west)),
    south: Math.min(...boxes.map(({ south }) => south)),
    east: Math.max(...boxes.map(({ east }) => east)),
    north: Math.max(...boxes.map(({ north }) => north)),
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
