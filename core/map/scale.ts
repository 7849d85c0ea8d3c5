import { range } from 'es-toolkit';

import { describeDistance } from '@/core/geo/wording';

import type { ScreenLabel } from './labels';
import type { Point } from './mercator';

const ROUND_DISTANCES_M = [1e6, 1e5, 1e4, 1000, 100, 10].flatMap((unit) => [
  5 * unit,
  2 * unit,
  unit,
]);

const RINGS = 12;
const MAX_RING_GAP = 85;

/** The longest round distance that fits in so many points. */
export function roundDistanceWithin(points: number, metresPerPoint: number): number {
  return ROUND_DISTANCES_M.find((metres) => metres <= points * metresPerPoint) ?? 10;
}

type DistanceRing = { center: Point; radius: number; label: ScreenLabel };

/** Rings at round distances, which give a sense of scale where there are no streets to show. */
export function distanceRings(center: Point, metresPerPoint: number): DistanceRing[] {
  const stepM = roundDistanceWithin(MAX_RING_GAP, metresPerPoint);
  return range(1, RINGS + 1).map((ring) => {
    const radius = (ring * stepM) / metresPerPoint;
    const text = describeDistance(ring * stepM);
    // Left and right by turns, so that the labels of close rings don't touch.
    const x = ring % 2 === 0 ? center.x - radius : center.x + radius;
    return { center, radius, label: { text, kind: 'distance', x, y: center.y, angle: 0, room: 0 } };
  });
}
