import { memoize } from 'es-toolkit';

import { officeAt } from '@/core/company/offices';
import { contains } from '@/core/geo/bounds';
import { nearest, within } from '@/core/geo/nearest';
import type { Position } from '@/core/geo/position';
import type { Region } from '@/core/map/region';
import type { Atlas } from '@/core/map/search';
import { townsOf, type Town } from '@/core/map/towns';
import type { Office } from '@/core/model/company';

/** As "Near Kaivokatu 8" in "Central Helsinki". */
export type PlaceName = { title: string; area: string };

type Named = Position & { name: string };

const NEAR_M = 200;
const TOWN_REACH_M = { district: 2000, city: 10_000, countryside: 40_000 };

export function formatCoordinates({ lat, lng }: Position): string {
  const degrees = (value: number, side: string) => `${Math.abs(value).toFixed(4)}°\u00a0${side}`;
  return `${degrees(lat, lat < 0 ? 'S' : 'N')}, ${degrees(lng, lng < 0 ? 'W' : 'E')}`;
}

/** Leaves out places to eat, as nobody says where they work by the café downstairs. */
const landmarksOf = memoize((region: Region): Named[] => {
  const { places, addresses } = region.names();
  return [
    ...places.flatMap(([name, , kind, lat, lng]) => (kind === 'food' ? [] : { name, lat, lng })),
    ...addresses.flatMap(([street, houses]) =>
      houses.map(([number, lat, lng]) => ({ name: `${street} ${number}`, lat, lng })),
    ),
  ];
});

function regionAt(position: Position, regions: Region[]): Region | undefined {
  return regions.find(({ bounds }) => contains(bounds, position));
}

/** After an office or a landmark, if there is one. This needs none of the world's data. */
export function nameNearby(position: Position, offices: Office[], regions: Region[]) {
  const office = officeAt(position, offices);
  if (office) return office.name;
  const region = regionAt(position, regions);
  const landmark = region && nearest(landmarksOf(region), position, NEAR_M);
  return landmark && `Near ${landmark.name}`;
}

/** Between the districts of a city, its own name says more than that of a district further off. */
function townAt(position: Position, largestFirst: Town[]): Town | undefined {
  const towns = within(largestFirst, position, TOWN_REACH_M.countryside);
  return (
    nearest(towns, position, TOWN_REACH_M.district) ??
    within(towns, position, TOWN_REACH_M.city)[0] ??
    nearest(towns, position, TOWN_REACH_M.countryside)
  );
}

export function namePlace(position: Position, offices: Office[], atlas: Atlas): PlaceName {
  const title = nameNearby(position, offices, atlas.regions);
  const region = regionAt(position, atlas.regions);
  if (region) return { title: title ?? formatCoordinates(position), area: region.name };

  const town = townAt(position, townsOf(atlas.world));
  if (!town) return { title: title ?? formatCoordinates(position), area: 'No town nearby' };
  const nearTown = `Near ${town.name}`;
  return title ? { title, area: nearTown } : { title: nearTown, area: town.area };
}
