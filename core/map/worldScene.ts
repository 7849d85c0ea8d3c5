import { range } from 'es-toolkit';

import { toScreen, type Camera, type Size } from './camera';
import type { ScreenLabel } from './labels';
import { toPosition, toWorld, type Point } from './mercator';
import { tileKey } from './tileGrid';
import { townsOf } from './towns';
import { OUTLINE_UNITS, OUTLINE_ZOOMS, type OutlineLayer, type World } from './world';

/** In metres per point. From nearer, the outline's coast would visibly run through buildings. */
export const SHOWN_FROM = { towns: 10, outline: 100 };

/** More than fit in a view, as many of them lie too close to a larger one to be named. */
const MAX_TOWNS_IN_VIEW = 300;

export type Outline = { pathOf: (layer: OutlineLayer) => string; origin: Point; unit: number };

/** The land and the borders that a camera sees, up to `margin` points beyond the view. */
export function outlineOf(world: World, camera: Camera, size: Size, margin: number): Outline {
  const isWide = camera.scale <= 2 ** OUTLINE_ZOOMS.continents * OUTLINE_UNITS;
  const detail = isWide ? 'continents' : 'countries';
  const tiles = world.outline()[detail];
  const across = 2 ** OUTLINE_ZOOMS[detail];

  function tilesAround(middle: number, points: number) {
    const reach = (points / 2 + margin) / camera.scale;
    return range(Math.floor((middle - reach) * across), Math.floor((middle + reach) * across) + 1);
  }
  const columns = tilesAround(camera.x, size.width);
  const rows = tilesAround(camera.y, size.height);
  const [[firstX = 0], [firstY = 0]] = [columns, rows];

  function pathAt(x: number, y: number, layer: OutlineLayer) {
    const path = tiles[tileKey({ x: (x + across) % across, y })]?.[layer];
    return path ? `M${(x - firstX) * OUTLINE_UNITS} ${(y - firstY) * OUTLINE_UNITS}${path}` : '';
  }

  return {
    pathOf: (layer) => rows.flatMap((y) => columns.map((x) => pathAt(x, y, layer))).join(''),
    origin: toScreen({ x: firstX / across, y: firstY / across }, camera, size),
    unit: camera.scale / across / OUTLINE_UNITS,
  };
}

/** The names of the largest towns that a camera sees. */
export function townLabels(world: World, camera: Camera, size: Size): ScreenLabel[] {
  const reach = { x: size.width / 2 / camera.scale, y: size.height / 2 / camera.scale };
  const north = toPosition({ ...camera, y: camera.y - reach.y }).lat;
  const south = toPosition({ ...camera, y: camera.y + reach.y }).lat;

  const labels: ScreenLabel[] = [];
  for (const town of townsOf(world)) {
    if (town.lat > north || town.lat < south) continue;
    const point = toWorld(town);
    // Across the date line, the world's map repeats.
    const x = point.x + Math.round(camera.x - point.x);
    if (Math.abs(x - camera.x) > reach.x) continue;

    const onScreen = toScreen({ ...point, x }, camera, size);
    labels.push({ ...onScreen, text: town.name, kind: 'town', angle: 0, room: 0 });
    if (labels.length === MAX_TOWNS_IN_VIEW) break;
  }
  return labels;
}
