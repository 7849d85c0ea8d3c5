import { clamp, sumBy } from 'es-toolkit';

import { distanceM, EARTH_RADIUS_M, toDegrees, toRadians, type Position } from './position';

export const CELL_M = 250;
const ROW_HEIGHT = toDegrees(CELL_M / EARTH_RADIUS_M);

function middleOfCell(value: number, cellSize: number): number {
  return (Math.floor(value / cellSize) + 0.5) * cellSize;
}

/**
 * The middle of the cell, about 250 m across, that holds a position. Whatever one member learns
 * about where others are is worked out from these.
 */
export function snapToGrid(position: Position): Position {
  const lat = clamp(middleOfCell(position.lat, ROW_HEIGHT), -90, 90);
  const cellsInRow = Math.max(1, Math.round((360 * Math.cos(toRadians(lat))) / ROW_HEIGHT));
  const lng = middleOfCell((position.lng + 180) % 360, 360 / cellsInRow) - 180;
  return { lat, lng };
}

/** The least and the greatest distance that two positions can have, going by their cells alone. */
export function distanceRangeM(a: Position, b: Position): { least: number; greatest: number } {
  const [from, to] = [snapToGrid(a), snapToGrid(b)];
  const north = distanceM(from, { ...from, lat: to.lat });
  const east = distanceM(from, { ...from, lng: to.lng });
  return {
    least: Math.hypot(Math.max(0, north - CELL_M), Math.max(0, east - CELL_M)),
    greatest: Math.hypot(north + CELL_M, east + CELL_M),
  };
}

/** The middle of a group. It averages on the sphere, so it holds across the date line. */
export function snappedMidpoint(positions: Position[]): Position {
  const points = positions
    .map(snapToGrid)
    .map(({ lat, lng }) => ({ lat: toRadians(lat), lng: toRadians(lng) }));
  const x = sumBy(points, ({ lat, lng }) => Math.cos(lat) * Math.cos(lng));
  const y = sumBy(points, ({ lat, lng }) => Math.cos(lat) * Math.sin(lng));
  const z = sumBy(points, ({ lat }) => Math.sin(lat));
  return { lat: toDegrees(Math.atan2(z, Math.hypot(x, y))), lng: toDegrees(Math.atan2(y, x)) };
}
