import { groupBy, maxBy, round, uniq, uniqBy } from 'es-toolkit';

import { contains, type Bounds } from '@/core/geo/bounds';
import type { Position } from '@/core/geo/position';
import type { House, NamedPlace, Names } from '@/core/map/region';
import { VENUE_CATEGORIES, type Venue } from '@/core/model/venue';
import { tidyLine } from '@/core/text/tidy';

import { positionAt } from './feature';
import { joinLines } from './lines';
import type { Address, Site, Street, Survey } from './survey';

/** Five decimals are about a metre. */
const rounded = ({ lat, lng }: Position) => [round(lat, 5), round(lng, 5)] as const;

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

function cuisinesIn(tag = ''): string[] {
  const cuisines = tag.toLowerCase().replaceAll('_', ' ').split(/[;,]/).map(tidyLine);
  return uniq(cuisines).filter((cuisine) => cuisine !== '');
}

export function listVenues(sites: Site[]): Venue[] {
  return sites.flatMap(({ id, name, english, position, tags }) => {
    const category = VENUE_CATEGORIES.find((amenity) => amenity === tags.amenity);
    if (!category) return [];
    const [lat, lng] = rounded(position);
    const cuisines = cuisinesIn(tags.cuisine);
    return [{ id, name, englishName: english || null, category, cuisines, lat, lng }];
  });
}
