import { at, memoize } from 'es-toolkit';

import type { Position } from '@/core/geo/position';
import { createTextIndex, type TextIndex } from '@/core/text/textIndex';

import { startOf, TOWN_UNITS_A_DEGREE, type World } from './world';

/** A town or a district. Its area is such as "Uusimaa, Finland". */
export type Town = Position & { name: string; area: string; thousands: number };

/** The largest first. */
export const townsOf = memoize((world: World): Town[] => {
  const { names, lats, lngs, thousands, areas, areaNames } = world.towns();
  return names.map((name, index) => ({
    name,
    lat: (lats[index] ?? 0) / TOWN_UNITS_A_DEGREE,
    lng: (lngs[index] ?? 0) / TOWN_UNITS_A_DEGREE,
    thousands: thousands[index] ?? 0,
    area: areaNames[areas[index] ?? 0] ?? '',
  }));
});

export function largestTownIn(world: World, timeZone: string): Town | undefined {
  const index = world.towns().byTimeZone[timeZone];
  return index === undefined ? undefined : townsOf(world)[index];
}

// Many other names are rare or old, so a town of that very name comes first unless it is far smaller.
const OTHER_NAME_WEIGHT = 0.1;

/** Each town, and then each once more for every other name that it has. */
function underEveryName(world: World): (Town & { otherName?: string })[] {
  const { otherNames } = world.towns();
  const towns = townsOf(world);
  const others = towns.flatMap((town, index) =>
    (otherNames[index] ?? []).map((otherName) => ({
      ...town,
      otherName,
      thousands: town.thousands * OTHER_NAME_WEIGHT,
    })),
  );
  return [...towns, ...others];
}

/** Indexing every town at once would hold a phone up, so they are indexed by their first letters. */
export const townIndexOf = memoize((world: World): TextIndex<Town> => {
  const towns = underEveryName(world);
  const indexFor = memoize((start: string) =>
    createTextIndex(at(towns, world.towns().byStart[start] ?? []), ({ name, otherName }) => [
      otherName ?? name,
    ]),
  );
  return (typed) => indexFor(startOf(typed))(typed);
});
