import { compact, memoize, orderBy, uniq, uniqBy } from 'es-toolkit';

import { distanceM, type Position } from '@/core/geo/position';
import { createTextIndex, FIT, type TextIndex } from '@/core/text/textIndex';
import { wordsOf } from '@/core/text/wordSearch';

import type { House, NameKind, Region } from './region';
import { townIndexOf } from './towns';
import type { World } from './world';

export type Atlas = { regions: Region[]; world: World };

export type MapResult = {
  id: string;
  name: string;
  /** A second line, such as "Street · Central Helsinki". */
  detail: string;
  kind: Exclude<NameKind, 'avenue' | 'office'> | 'address' | 'town';
  position: Position;
};

/** A name that can be found. Without a kind it is a town, and with houses their street. */
type Entry = Position & {
  name: string;
  area: string;
  english?: string;
  /** What found a town in place of its name. It is not shown. */
  otherName?: string;
  kind?: NameKind | 'address';
  houses?: House[];
  thousands?: number;
};

type Found = {
  entry: Entry;
  /** How many of the typed words its name, house number or area account for. */
  wordsUsed: number;
  fit: number;
  isNamedInFull: boolean;
};

const MAX_RESULTS = 12;
const MAX_WORDS = 16;
const SAME_CITY_M = 50_000;

const KINDS: Record<NonNullable<Entry['kind']> | 'town', [MapResult['kind'], string]> = {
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
  town: ['town', ''],
};

const isNumber = (word: string) => /^\d+[a-z]?$/.test(word);
const namesOf = ({ name, english, otherName }: Entry) => compact([otherName ?? name, english]);

const regionIndexOf = memoize((region: Region) => {
  const { places, addresses } = region.names();
  const area = region.name;
  const entries = [
    ...places.map(([name, english, kind, lat, lng]) => ({ name, english, kind, lat, lng, area })),
    ...addresses.map(([name, houses]) => ({ name, houses, lat: 0, lng: 0, area })),
  ];
  return createTextIndex<Entry>(entries, namesOf);
});

/** The first number is the house's. Later ones are a floor or a postcode. */
function housesOf({ name, area, houses = [] }: Entry, typed: string[]): Entry[] {
  const number = parseInt(typed.find(isNumber) ?? '', 10);
  return houses
    .filter(([written]) => parseInt(written, 10) === number)
    .map(([written, lat, lng]) => ({
      name: `${name} ${written}`,
      area,
      kind: 'address',
      lat,
      lng,
    }));
}

/** A pasted address has words that no map knows, so a name counts once enough of it is typed. */
function findIn(index: TextIndex<Entry>, typed: string[]): Found[] {
  const hits = typed.map(index);
  const isTyped = (words: string[]) => words.every((word) => typed.includes(word));
  return uniq(hits.flatMap((fits) => [...fits.keys()])).flatMap((entry) => {
    const names = namesOf(entry).map(wordsOf);
    const known = [...names.flat(), ...wordsOf(entry.area)];
    const fits = hits.flatMap((ofWord) => ofWord.get(entry) ?? []);
    const unused = typed.filter(
      (word, at) => !hits[at]?.has(entry) && !known.some((other) => other.startsWith(word)),
    );
    const isNamedInFull = names.some(isTyped);
    if (!unused.every(isNumber) && !isNamedInFull && fits.length < 2) return [];

    const wordsUsed = typed.length - unused.length;
    const found = { entry, wordsUsed, fit: Math.min(...fits), isNamedInFull };
    if (!entry.houses) return found;
    return housesOf(entry, typed).map((house) => ({
      ...found,
      entry: house,
      wordsUsed: wordsUsed + 1,
      isNamedInFull: isTyped(wordsOf(house.name)),
    }));
  });
}

function bestFirst(found: Found[], near: Position): Found[] {
  const criteria: ((one: Found) => number | boolean)[] = [
    ({ wordsUsed }) => wordsUsed,
    ({ fit }) => fit,
    ({ isNamedInFull }) => isNamedInFull,
    // Members look for their office, and eateries are often named after a street or a city.
    ({ entry }) => entry.kind !== 'food',
    ({ entry }) => distanceM(near, entry) <= SAME_CITY_M,
    ({ entry }) => entry.thousands ?? 0,
    ({ entry }) => -distanceM(near, entry),
  ];
  return orderBy(found, criteria, ['desc']);
}

/** A town stays on the list beside a better fit, as many towns have a street of the same name. */
function isWorthListing({ entry, wordsUsed, fit, isNamedInFull }: Found, best: Found): boolean {
  if (!entry.kind && isNamedInFull) return true;
  return wordsUsed === best.wordsUsed && (fit > FIT.misspelled || fit === best.fit);
}

function resultOf({ name, english, kind: entryKind, area, lat, lng }: Entry): MapResult {
  const [kind, kindName] = KINDS[entryKind ?? 'town'];
  const detail = compact([english, kindName, area]).join(' · ');
  return { id: `${name} ${lat} ${lng}`, name, detail, kind, position: { lat, lng } };
}

/** Towns, streets, places and addresses: the best fits first, and among those the nearest. */
export function searchAtlas({ regions, world }: Atlas, query: string, near: Position): MapResult[] {
  const typed = wordsOf(query).slice(0, MAX_WORDS);
  const indexes: TextIndex<Entry>[] = [...regions.map(regionIndexOf), townIndexOf(world)];
  const found = bestFirst(
    indexes.flatMap((index) => findIn(index, typed)),
    near,
  );
  const results = found
    .filter((one) => isWorthListing(one, found[0] ?? one))
    .map(({ entry }) => resultOf(entry));
  return uniqBy(results, ({ id }) => id).slice(0, MAX_RESULTS);
}
