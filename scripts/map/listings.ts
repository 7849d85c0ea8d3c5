import { groupBy, maxBy, round, uniqBy } from 'es-toolkit';

import { contains, type Bounds } from '@/core/geo/bounds';
import type { Position } from '@/core/geo/position';
import type { House, NamedPlace, Names } from '@/core/map/region';

import { positionAt } from './feature';
import { joinLines } from './lines';
import type { Address, Street, Survey } from './survey';

/** Five decimals are about a metre. */
export const rounded = ({ lat, lng }: Position) => [round(lat, 5), round(lng, 5)] as const;

/** One entry a street, halfway along its longest stretch. */
function listStreets(streets: Street[], bounds: Bounds): NamedPlace[] {
  const byName = groupBy(streets, ({ name }) => name);
  return Object.entries(byName).flatMap(([name, ways]): NamedPlace[] => {
    const stretches = joinLines(ways.map(({ line }) => line)).map((line) =>
      line.map(positionAt).filter((position) => contains(bounds, position)),
    );
    const longest = maxBy(stretches, ({ length }) => length) ?? [];
    const middle = longest[Math.floor(longest.length / 2)];
    const english = ways.find((way) => way.english)?.english ?? '';
    return middle ? [[name, english, 'street', ...rounded(middle)]] : [];
  });
}

function listHouses(addresses: Address[]): House[] {
  return uniqBy(addresses, ({ number }) => number).map(({ number, position }) => [
    number,
    ...rounded(position),
  ]);
}

/** What the app searches when a member looks for their office. */
export function listNames({ streets, sites, addresses }: Survey, bounds: Bounds): Names {
  const places = sites.map(({ name, english, kind, position }): NamedPlace => [
    name,
    english,
    kind,
    ...rounded(position),
  ]);
  const byStreet = Object.entries(groupBy(addresses, ({ street }) => street));
  return {
    places: [...listStreets(streets, bounds), ...places],
    addresses: byStreet.map(([street, houses]) => [street, listHouses(houses)]),
  };
}
