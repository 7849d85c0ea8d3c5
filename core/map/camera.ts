import { EARTH_RADIUS_M, type Position } from '@/core/geo/position';

import { toWorld, worldWidthM, type Point } from './mercator';

/** Looks at a point of the world, whose whole map is `scale` screen points wide. */
export type Camera = Point & { scale: number };

export type Size = { width: number; height: number };

export const METRES_PER_POINT = {
  closest: 0.5,
  street: 1.2,
  town: 24,
  country: 1500,
  world: 30_000,
};

/** The widest view shows a third of the world on a phone. */
export const MIN_SCALE = 1024;

const EQUATOR_M = 2 * Math.PI * EARTH_RADIUS_M;

export function cameraAt(position: Position, metresPerPoint: number): Camera {
  return { ...toWorld(position), scale: worldWidthM(position.lat) / metresPerPoint };
}

export function toScreen(point: Point, camera: Camera, { width, height }: Size): Point {
  return {
    x: (point.x - camera.x) * camera.scale + width / 2,
    y: (point.y - camera.y) * camera.scale + height / 2,
  };
}

// Gestures call what follows on the UI thread, which is what the 'worklet' directive allows.

export function metresPerPointOf({ y, scale }: Camera): number {
  'worklet';
  return EQUATOR_M / Math.cosh((0.5 - y) * 2 * Math.PI) / scale;
}

/** The camera after the map was dragged by so many points. */
export function panned({ x, y, scale }: Camera, by: Point): Camera {
  'worklet';
  return { x: x - by.x / scale, y: Math.min(1, Math.max(0, y - by.y / scale)), scale };
}

/** Zooms as far as the limits allow. `focus`, in points from the view's middle, stays in place. */
export function zoomed(camera: Camera, factor: number, focus: Point): Camera {
  'worklet';
  const maxFactor = metresPerPointOf(camera) / METRES_PER_POINT.closest;
  const scale = Math.max(MIN_SCALE, camera.scale * Math.min(factor, maxFactor));
  const shift = 1 / camera.scale - 1 / scale;
  const y = Math.min(1, Math.max(0, camera.y + focus.y * shift));
  return { x: camera.x + focus.x * shift, y, scale };
}

/** Whether a drawing made for one camera, with `margin` points to spare, no longer serves another. */
export function needsRedraw(live: Camera, drawn: Camera, margin: number): boolean {
  'worklet';
  const drift = Math.max(Math.abs(live.x - drawn.x), Math.abs(live.y - drawn.y)) * live.scale;
  const zoom = live.scale / drawn.scale;
  return drift > margin || zoom < 0.75 || zoom > 2.1;
}
