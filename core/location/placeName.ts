import { memoize, minBy } from 'es-toolkit';

import { boundsAround, contains } from '@/core/geo/bounds';
import { distanceM, type Position } from '@/core/geo/position';
import type { Region } from '@/core/map/region';
import type { Office } from '@/core/model/company';

/** As "Near Kaivokatu 8" in "Central Helsinki". */
export type PlaceName = { title: string; area: string };

type Named = Position & { name: string };

const AT_OFFICE_M = 60;
const NEAR_M = 200;

export function formatCoordinates({ lat, lng }: Position): string {
  const degrees = (value: number, side: string) => `${Math.abs(value).toFixed(4)}°\u00a0${side}`;
  return `${degrees(lat, lat < 0 ? 'S' : 'N')}, ${degrees(lng, lng < 0 ? 'W' : 'E')}`;
}

function nearest(places: Named[], position: Position, withinM: number): Named | undefined {
  const box = boundsAround(position, withinM);
  const close = places.filter((place) => contains(box, place));
  const place = minBy(close, (other) => distanceM(position, other));
  return place && distanceM(position, place) <= withinM ? place : undefined;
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

export function namePlace(position: Position, offices: Office[], regions: Region[]): PlaceName {
  const region = regions.find(({ bounds }) => contains(bounds, position));
  const area = region?.name ?? 'No map here, but matching works';
  const office = nearest(offices, position, AT_OFFICE_M);
  if (office) return { title: office.name, area };

  const landmark = region && nearest(landmarksOf(region), position, NEAR_M);
  return { title: landmark ? `Near ${landmark.name}` : formatCoordinates(position), area };
}
