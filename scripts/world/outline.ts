import { range } from 'es-toolkit';
import GeoJSONVT from 'geojson-vt';
import { feature, mesh } from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';

import { tileKey } from '@/core/map/tileGrid';
import { OUTLINE_UNITS, type OutlineTiles } from '@/core/map/world';
import { pathsIn } from '@/scripts/map/tiles';

type Topology = Parameters<typeof feature>[0];
type Collection = Extract<Parameters<typeof mesh>[1], { type: 'GeometryCollection' }>;

const topology = atlas as unknown as Topology;
const { land, countries } = topology.objects as Record<'land' | 'countries', Collection>;

/** On the globe a ring can cross the date line. On a flat map it has to run on past 180°. */
function unwrapped(ring: number[][]): number[][] {
  let last = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    last = lng + 360 * Math.round((last - lng) / 360);
    return [last, lat];
  });
}

/** Its coast goes round the pole, and so encloses nothing on a flat map. */
const isAntarctica = ([ring = []]: number[][][]) => ring.every(([, lat = 0]) => lat < -60);

function outlineFeatures() {
  const coordinates = feature(topology, land)
    .features.flatMap(({ geometry }) =>
      geometry.type === 'MultiPolygon' ? geometry.coordinates : [],
    )
    .filter((rings) => !isAntarctica(rings))
    .map((rings) => rings.map(unwrapped));
  return [
    { id: 'land', geometry: { type: 'MultiPolygon' as const, coordinates } },
    { id: 'border', geometry: mesh(topology, countries, (a, b) => a !== b) },
  ].map((layer) => ({ ...layer, type: 'Feature' as const, properties: null }));
}

export function cutOutline(zoom: number): OutlineTiles {
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features: outlineFeatures() },
    { maxZoom: zoom + 1, extent: OUTLINE_UNITS, tolerance: 1.5, buffer: 2 },
  );
  const tiles = range(2 ** zoom).flatMap((y) =>
    range(2 ** zoom).map((x) => [tileKey({ x, y }), pathsIn(index, zoom, { x, y })] as const),
  );
  return Object.fromEntries(tiles.filter(([, paths]) => Object.keys(paths).length > 0));
}
