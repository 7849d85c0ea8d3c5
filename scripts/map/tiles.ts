import { groupBy, mapValues, pickBy } from 'es-toolkit';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';

import { contains, type Bounds } from '@/core/geo/bounds';
import { toPosition, toWorld, type Point } from '@/core/map/mercator';
import {
  TILE_UNITS,
  type Detail,
  type Label,
  type Layer,
  type LabelKind,
  type Tile,
  type Tiles,
} from '@/core/map/region';
import { TILE_ZOOM, tileAt, tileKey, tilesAcross, tilesBetween } from '@/core/map/tileGrid';

import { siteAnchors, streetAnchors, type Anchor } from './anchors';
import { boundsOf, diagonalM } from './feature';
import type { Shape, Survey } from './survey';

/** What would be too dense or too small to make out, and only slow the drawing down. */
const LEFT_OUT: Record<Detail, { areasUnderM: number; layers: Layer[]; names: LabelKind[] }> = {
  near: { areasUnderM: 12, layers: [], names: ['district'] },
  middle: { areasUnderM: 45, layers: ['footpath'], names: ['food', 'landmark'] },
  far: {
    areasUnderM: 110,
    layers: ['footpath', 'lane', 'building', 'plaza'],
    names: ['food', 'landmark', 'street', 'station'],
  },
};

function isDrawnAt(detail: Detail, { layer, geometry }: Shape): boolean {
  const { layers, areasUnderM } = LEFT_OUT[detail];
  if (layers.includes(layer)) return false;
  return geometry.type === 'LineString' || diagonalM(boundsOf([geometry])) >= areasUnderM;
}

function pathOf(features: LegacyFeature[]): string {
  const lines = features.flatMap((feature) => (feature.type === 1 ? [] : feature.geometry));
  let [penX, penY] = [0, 0];
  const subpaths = lines.map((line) => {
    const steps = line.map(([x, y]) => {
      const step = `${x - penX} ${y - penY}`;
      [penX, penY] = [x, y];
      return step;
    });
    // After a relative move, SVG takes further pairs as relative lines.
    return `m${steps.join(' ')}`;
  });
  return subpaths.join('').replaceAll(' -', '-');
}

/** One tile's path data for each layer, where the id of a feature names its layer. */
export function pathsIn(index: GeoJSONVT, zoom: number, { x, y }: Point) {
  const cut = index.getTile(zoom, x, y)?.features ?? [];
  const paths = mapValues(
    groupBy(cut, ({ id }) => String(id)),
    pathOf,
  );
  return pickBy(paths, (path) => path !== '');
}

function shapeCutter(shapes: Shape[], detail: Detail): (tile: Point) => Tile['shapes'] {
  const features = shapes
    .filter((shape) => isDrawnAt(detail, shape))
    .map(({ layer, geometry }) => ({
      type: 'Feature' as const,
      id: layer,
      geometry,
      properties: null,
    }));
  const index = new GeoJSONVT(
    { type: 'FeatureCollection', features },
    // geojson-vt doesn't simplify at its highest zoom, so that lies one beyond ours.
    { maxZoom: TILE_ZOOM[detail] + 1, extent: TILE_UNITS, tolerance: 1.5, buffer: 2 },
  );

  return (tile) => pathsIn(index, TILE_ZOOM[detail], tile);
}

function labelIn(tile: Point, { text, kind, x, y, angle, room }: Anchor, detail: Detail): Label {
  const inUnits = (length: number) => Math.round(length * tilesAcross(detail) * TILE_UNITS);
  const [left, top] = [tile.x * TILE_UNITS, tile.y * TILE_UNITS];
  return [text, kind, inUnits(x) - left, inUnits(y) - top, Math.round(angle), inUnits(room)];
}

export function cutTiles(
  { shapes, streets, sites }: Survey,
  bounds: Bounds,
  detail: Detail,
): Tiles {
  const shapesIn = shapeCutter(shapes, detail);
  const anchors = [...streetAnchors(streets, detail), ...siteAnchors(sites)]
    .filter(({ kind }) => !LEFT_OUT[detail].names.includes(kind))
    .filter((anchor) => contains(bounds, toPosition(anchor)));
  const anchorsByTile = groupBy(anchors, (anchor) => tileKey(tileAt(anchor, detail)));

  const northWest = toWorld({ lat: bounds.north, lng: bounds.west });
  const southEast = toWorld({ lat: bounds.south, lng: bounds.east });
  return Object.fromEntries(
    tilesBetween(northWest, southEast, detail).map((tile) => {
      const labels = (anchorsByTile[tileKey(tile)] ?? []).map((anchor) =>
        labelIn(tile, anchor, detail),
      );
      return [tileKey(tile), { shapes: shapesIn(tile), labels }];
    }),
  );
}
