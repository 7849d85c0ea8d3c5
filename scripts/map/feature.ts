import type { Bounds } from '@/core/geo/bounds';
import { distanceM, type Position } from '@/core/geo/position';
import { tidyLine } from '@/core/text/tidy';

export type Vertex = [lng: number, lat: number];
export type Line = Vertex[];

export type Geometry =
  | { type: 'Point'; coordinates: Vertex }
  | { type: 'LineString'; coordinates: Line }
  | { type: 'MultiPolygon'; coordinates: Line[][] };

export type Tags = Partial<Record<string, string>>;

/** What `osmium export` writes. A closed way comes twice: as a line and as an area. */
export type OsmFeature = { id: string; geometry: Geometry; properties: Tags };

export const positionAt = ([lng, lat]: Vertex): Position => ({ lat, lng });

function verticesOf(geometry: Geometry): Vertex[] {
  if (geometry.type === 'Point') return [geometry.coordinates];
  return geometry.type === 'LineString' ? geometry.coordinates : geometry.coordinates.flat(2);
}

export function boundsOf(geometries: Geometry[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [lng, lat] of geometries.flatMap(verticesOf)) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function diagonalM({ west, south, east, north }: Bounds): number {
  return distanceM({ lat: south, lng: west }, { lat: north, lng: east });
}

/** The local name, and the English one where it differs. Either is empty if there is none. */
export function namesOf(tags: Tags): { name: string; english: string } {
  const english = tidyLine(tags['name:en'] ?? '');
  const name = tidyLine(tags.name ?? english);
  return { name, english: english === name ? '' : english };
}
