import { metresPerPointOf, toScreen, type Camera, type Size } from './camera';
import { frameOf, shareOfView, type Frame } from './frames';
import type { ScreenLabel } from './labels';
import type { Point } from './mercator';
import { TILE_UNITS, type Layer, type LabelKind, type Region } from './region';
import { detailAt, tileAt, tileKey, tilesAcross, tilesBetween } from './tileGrid';

/** All that a camera sees. */
export type Scene = {
  metresPerPoint: number;
  /** The path data of a layer, over every tile in view. It is empty if there is nothing to draw. */
  pathOf: (layer: Layer) => string;
  /** Where the paths' origin lies on the screen, and how many points one of their units takes. */
  origin: Point;
  unit: number;
  labels: ScreenLabel[];
  frames: Frame[];
};

/** In metres per point: from further away, these would hide the streets. */
const SHOWN_WITHIN: Partial<Record<LabelKind, number>> = { food: 1.3, landmark: 2.4, district: 16 };

/** It reaches `margin` points beyond the view, whose top left corner is 0, 0 on the screen. */
export function sceneOf(regions: Region[], camera: Camera, size: Size, margin = 0): Scene {
  const metresPerPoint = metresPerPointOf(camera);
  const detail = detailAt(metresPerPoint);
  const canvas = { width: size.width + 2 * margin, height: size.height + 2 * margin };
  const reach = { x: canvas.width / 2 / camera.scale, y: canvas.height / 2 / camera.scale };
  const northWest = { x: camera.x - reach.x, y: camera.y - reach.y };
  const southEast = { x: camera.x + reach.x, y: camera.y + reach.y };

  const first = tileAt(northWest, detail);
  const across = tilesAcross(detail);
  const origin = toScreen({ x: first.x / across, y: first.y / across }, camera, size);
  const unit = camera.scale / across / TILE_UNITS;

  const inView = regions.filter(
    (region) => shareOfView([frameOf(region, camera, canvas)], canvas) > 0,
  );
  const tiles = tilesBetween(northWest, southEast, detail).flatMap((cell) =>
    inView
      .flatMap((region) => region.tiles[detail]()[tileKey(cell)] ?? [])
      .map((tile) => ({
        ...tile,
        left: (cell.x - first.x) * TILE_UNITS,
        top: (cell.y - first.y) * TILE_UNITS,
      })),
  );

  const pathOf = (layer: Layer) =>
    tiles
      .map(({ shapes, left, top }) => (shapes[layer] ? `M${left} ${top}${shapes[layer]}` : ''))
      .join('');

  const labels = tiles.flatMap(({ labels, left, top }) =>
    labels
      .filter(([, kind]) => metresPerPoint <= (SHOWN_WITHIN[kind] ?? Infinity))
      .map(([text, kind, x, y, angle, room]) => ({
        text,
        kind,
        angle,
        x: origin.x + (left + x) * unit,
        y: origin.y + (top + y) * unit,
        room: room * unit,
      })),
  );

  const frames = inView.map((region) => frameOf(region, camera, size));
  return { metresPerPoint, pathOf, origin, unit, labels, frames };
}
