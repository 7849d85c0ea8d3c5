import { compact, memoize, orderBy, uniqBy } from 'es-toolkit';

import { distanceM, type Position } from '@/core/geo/position';
import { relevance, wordsOf } from '@/core/text/wordSearch';

import type { NameKind, Region } from './region';

export type MapResult = {
  id: string;
  name: string;
  /** A second line, such as "Station · Central Helsinki". */
  detail: string;
  kind: Exclude<NameKind, 'avenue' | 'office'> | 'address';
  position: Position;
};

type Found = { result: MapResult; score: number };

const MAX_RESULTS = 12;

const KINDS: Record<NameKind | 'address', [MapResult['kind'], string]> = {
  station: ['station', 'Station'],
  district: ['district', 'Neighbourhood'],
  avenue: ['street', 'Street'],
  street: ['street', 'Street'],
  water: ['water', 'Water'],
  park: ['park', 'Park'],
  landmark: ['landmark', 'Landmark'],
  office: ['landmark', 'Building'],
  food: ['food', 'Place to eat'],
  address: ['address', 'Address'],
};

/** Members look for their office, and eateries are often named after its street or station. */
const BONUS: Partial<Record<MapResult['kind'], number>> = { address: 1, food: -0.5 };

/** Normalising every name takes far longer than a search, so it happens once, on the first one. */
const indexOf = memoize((region: Region) => {
  const { places, addresses } = region.names();
  return {
    places: places.flatMap((place) => {
      const [name, english] = place;
      return compact([name, english]).map((text) => ({ place, words: wordsOf(text) }));
    }),
    streets: addresses.map(([street, houses]) => ({ street, houses, words: wordsOf(street) })),
  };
});

type Entry = [name: string, english: string, kind: keyof typeof KINDS, lat: number, lng: number];

function resultOf([name, english, entryKind, lat, lng]: Entry, region: Region): MapResult {
  const [kind, kindName] = KINDS[entryKind];
  const detail = compact([english, kindName, region.name]).join(' · ');
  return { id: `${name} ${lat} ${lng}`, name, detail, kind, position: { lat, lng } };
}

/** Words that weren't asked for count against a name, so "Broadway" comes before "West Broadway". */
function scoreOf(typed: string[], words: string[]): number {
  const score = relevance(typed, words);
  return score === 0 ? 0 : score + typed.length / words.length;
}

function findPlaces(region: Region, typed: string[]): Found[] {
  return indexOf(region).places.flatMap(({ place, words }) => {
    const score = scoreOf(typed, words);
    return score === 0 ? [] : [{ result: resultOf(place, region), score }];
  });
}

function findHouses(region: Region, number: string, streetWords: string[]): Found[] {
  if (streetWords.length === 0) return [];
  return indexOf(region).streets.flatMap(({ street, houses, words }) => {
    const score = scoreOf(streetWords, words);
    if (score === 0) return [];
    return houses
      .filter(([written]) => parseInt(written, 10) === parseInt(number, 10))
      .map(([written, lat, lng]) =>
        resultOf([`${street} ${written}`, '', 'address', lat, lng], region),
      )
      .map((result) => ({ result, score }));
  });
}

function findIn(region: Region, typed: string[]): Found[] {
  const at = typed.findIndex((word) => /^\d+[a-z]?$/.test(word));
  const number = typed[at];
  if (!number) return findPlaces(region, typed);

  // The number comes first or follows the street. What follows both is a stair or a floor.
  const streetWords = at === 0 ? typed.slice(1) : typed.slice(0, at);
  const found = [...findHouses(region, number, streetWords), ...findPlaces(region, typed)];
  // If the house isn't on the map, its street is offered.
  return found.length === 0 && streetWords.length > 0 ? findPlaces(region, streetWords) : found;
}

/** Streets, places and addresses: the best fits first, and among those the nearest. */
export function searchRegions(regions: Region[], query: string, near: Position): MapResult[] {
  // In a pasted address, the postcode and the city follow a comma.
  const typed = wordsOf(query.split(',')[0] ?? '');
  if (typed.length === 0) return [];

  const found = regions
    .flatMap((region) => findIn(region, typed))
    .map(({ result, score }) => ({
      result,
      score: score + (BONUS[result.kind] ?? 0),
      metres: distanceM(near, result.position),
    }));
  const results = orderBy(found, ['score', 'metres'], ['desc', 'asc']).map(({ result }) => result);
  return uniqBy(results, ({ id }) => id).slice(0, MAX_RESULTS);
}
