import { clamp, sumBy } from 'es-toolkit';

import { toScreen, type Camera, type Size } from './camera';
import { toWorld, type Point } from './mercator';
import type { Region } from './region';

export const SIDES = ['left', 'top', 'right', 'bottom'] as const;
export type Side = (typeof SIDES)[number];

/** Where a region lies on the screen. */
export type Frame = Record<Side, number>;

export function frameOf({ bounds }: Region, camera: Camera, size: Size): Frame {
  const northWest = toScreen(toWorld({ lat: bounds.north, lng: bounds.west }), camera, size);
  const southEast = toScreen(toWorld({ lat: bounds.south, lng: bounds.east }), camera, size);
  return { left: northWest.x, top: northWest.y, right: southEast.x, bottom: southEast.y };
}

/** How much of the view the frames cover, where 1 is all of it. */
export function shareOfView(frames: Frame[], { width, height }: Size): number {
  const areaInView = ({ left, top, right, bottom }: Frame) =>
    (clamp(right, 0, width) - clamp(left, 0, width)) *
    (clamp(bottom, 0, height) - clamp(top, 0, height));
  return sumBy(frames, areaInView) / (width * height);
}

function justOutside({ left, top, right, bottom }: Frame): Record<Side, Point> {
  const [x, y] = [(left + right) / 2, (top + bottom) / 2];
  return {
    left: { x: left - 1, y },
    top: { x, y: top - 1 },
    right: { x: right + 1, y },
    bottom: { x, y: bottom + 1 },
  };
}

/** The sides at which the map ends, because no other region carries it on. */
export function openSides(frame: Frame, frames: Frame[]): Side[] {
  return SIDES.filter((side) => {
    const { x, y } = justOutside(frame)[side];
    return !frames.some(
      ({ left, top, right, bottom }) => x > left && x < right && y > top && y < bottom,
    );
  });
}
