import { UNSPACED_SCRIPT } from '@/core/text/wordSearch';

/** The outline is cut into tiles once for each of these zoom levels. */
export const OUTLINE_ZOOMS = { continents: 2, countries: 5 };

/** An outline tile's side, in the units of its paths. */
export const OUTLINE_UNITS = 2048;

export type OutlineLayer = 'land' | 'border';

/** By `tileKey`. The path data is relative, as in a region's tiles. Open sea has no tile. */
export type OutlineTiles = Record<string, Partial<Record<OutlineLayer, string>>>;

/** Towns, the largest first. A list for each field takes far less of the bundle than rows would. */
export type TownTable = {
  names: string[];
  /** In `TOWN_UNITS_A_DEGREE`. */
  lats: number[];
  lngs: number[];
  /** Inhabitants in thousands, or 0 if that is not known. */
  thousands: number[];
  /** Indexes into `areaNames`. */
  areas: number[];
  areaNames: string[];
  /** Such as Wien or 서울. The list ends with the last large town. */
  otherNames: string[][];
  /** The names that have a word with this `startOf`, counted through `names` and then `otherNames`. */
  byStart: Record<string, number[]>;
  /** The largest town of each time zone. */
  byTimeZone: Record<string, number>;
};

export const TOWN_UNITS_A_DEGREE = 1000;

export const startOf = (word: string) => word.slice(0, UNSPACED_SCRIPT.test(word) ? 2 : 3);

/** What the map knows beyond its regions. Each part is loaded when it is first asked for. */
export type World = {
  outline: () => Record<keyof typeof OUTLINE_ZOOMS, OutlineTiles>;
  towns: () => TownTable;
};
