// Firestore bills by the document, so venues are searched in cells that each hold hundreds of them.

import { clamp, sortBy, uniq } from 'es-toolkit';

import { boxesAround, enclosing, type Bounds } from '@/core/geo/bounds';
import { distanceM, type Position } from '@/core/geo/position';
import type { Venue } from '@/core/model/venue';

import { SEARCH_REACH_M } from './rank';

/** At about 300 bytes a venue, this is far below the size that a document may have. */
const MAX_VENUES_A_CELL = 450;

export type CellEntry = { id: string; bounds: Bounds };

/** An area is one degree square, and lists the cells that lie in it. */
export function areaIdOf({ lat, lng }: Position): string {
  return `${Math.floor(lat)},${Math.floor(lng)}`;
}

/** Mostly one, and at most four. */
export function areaIdsInReach(center: Position): string[] {
  const corners = boxesAround(center, SEARCH_REACH_M).flatMap(({ west, south, east, north }) =>
    [south, north].flatMap((lat) => [west, east].map((lng) => ({ lat, lng }))),
  );
  return uniq(corners.map(areaIdOf));
}

/** Cuts the venues across their longer side until each part fits, so busy streets get small cells. */
export function splitIntoCells(venues: Venue[]): { bounds: Bounds; venues: Venue[] }[] {
  const bounds = venues
    .map(({ lat, lng }) => ({ west: lng, south: lat, east: lng, north: lat }))
    .reduce((a, b) => enclosing([a, b]));
  if (venues.length <= MAX_VENUES_A_CELL) return [{ bounds, venues }];

  const corner = { lat: bounds.south, lng: bounds.west };
  const widthM = distanceM(corner, { ...corner, lng: bounds.east });
  const heightM = distanceM(corner, { ...corner, lat: bounds.north });
  const inOrder = sortBy(venues, [widthM > heightM ? 'lng' : 'lat']);
  // The cut leaves whole cells on one side, so that all cells but one are full.
  const cut = Math.round(venues.length / 2 / MAX_VENUES_A_CELL) * MAX_VENUES_A_CELL;
  return [inOrder.slice(0, cut), inOrder.slice(cut)].flatMap(splitIntoCells);
}

function distanceToM({ west, south, east, north }: Bounds, from: Position): number {
  return distanceM(from, { lat: clamp(from.lat, south, north), lng: clamp(from.lng, west, east) });
}

/** The ids of the cells that a search can reach, the nearest first. */
export function cellIdsInReach(cells: CellEntry[], center: Position): string[] {
  const inReach = cells
    .map(({ id, bounds }) => ({ id, metres: distanceToM(bounds, center) }))
    .filter(({ metres }) => metres <= SEARCH_REACH_M);
  return sortBy(inReach, ['metres']).map(({ id }) => id);
}
