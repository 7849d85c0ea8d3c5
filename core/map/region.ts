import type { Bounds } from '@/core/geo/bounds';

export type AreaLayer = 'sea' | 'island' | 'park' | 'plaza' | 'water' | 'building';
type RoadLayer = 'lane' | 'street' | 'avenue' | 'highway';
export type LineLayer = 'stream' | 'footpath' | 'rail' | RoadLayer;
export type Layer = AreaLayer | LineLayer;

export type LabelKind =
  'station' | 'district' | 'avenue' | 'street' | 'water' | 'park' | 'landmark' | 'food';

/** Offices and other named buildings can be searched, but are too many to write on the map. */
export type NameKind = LabelKind | 'office';

/** A tile's side, in the units of its shapes and labels. */
export const TILE_UNITS = 1024;

/** `room` is how long the text may be, or 0 for a point, whose name has no shape to fit in. */
export type Label = [
  text: string,
  kind: LabelKind,
  x: number,
  y: number,
  angle: number,
  room: number,
];

export type Tile = {
  /** SVG path data, all relative and starting at the tile's corner, so that tiles join into one path. */
  shapes: Partial<Record<Layer, string>>;
  labels: Label[];
};

/** By `tileKey`. */
export type Tiles = Record<string, Tile>;

/** A region is cut into tiles once for each of these. */
export const DETAILS = ['near', 'middle', 'far'] as const;
export type Detail = (typeof DETAILS)[number];

export type NamedPlace = [name: string, english: string, kind: NameKind, lat: number, lng: number];
export type House = [number: string, lat: number, lng: number];
export type Names = { places: NamedPlace[]; addresses: [street: string, houses: House[]][] };

/** A bundled district. Its tiles and names are loaded when they are first asked for. */
export type Region = {
  name: string;
  bounds: Bounds;
  tiles: Record<Detail, () => Tiles>;
  names: () => Names;
};
