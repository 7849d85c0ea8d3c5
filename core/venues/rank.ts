import { compact, orderBy, sortBy, uniqBy } from 'es-toolkit';

import { distanceM, type Position } from '@/core/geo/position';
import type { Diet } from '@/core/model/diet';
import { RADIUS_M, type Kind } from '@/core/model/slot';
import type { NearbyVenue, Venue } from '@/core/model/venue';
import { searchItems } from '@/core/text/textIndex';
import { nameKey } from '@/core/text/tidy';
import { wordsOf } from '@/core/text/wordSearch';
import type { CalendarDate, ClockTime } from '@/core/time/types';

import { CATEGORIES } from './categories';
import { isClosedAt } from './hours';
import { DIET_NAMES } from './wording';

export const SEARCH_REACH_M = RADIUS_M.max;
export const MAX_RECENT_PLACES = 5;
const MAX_RESULTS = 20;

/** A diet puts a venue first only if it is this near: ten minutes on foot. */
const DIET_REACH_M = 800;

/** People add these to what they look for: "thai food", "sushi place". */
const FILLERS = new Set(['and', 'the', 'food', 'place', 'places', 'shop', 'near', 'nearby', 'me']);

/** The meal that a place is wanted for, and what is known of the member who asks. */
export type Occasion = {
  midpoint: Position;
  kind: Kind;
  date: CalendarDate;
  time: ClockTime;
  diet: Diet | null;
  recentIds: string[];
};

export function wordsToFind(query: string): string[] {
  const words = wordsOf(query);
  const telling = words.filter((word) => !FILLERS.has(word));
  return telling.length > 0 ? telling : words;
}

function textsOf({ name, englishName, category, cuisines, diets }: Venue): string[] {
  const { name: categoryName, suits } = CATEGORIES[category];
  const dietNames = diets.map((diet) => DIET_NAMES[diet]);
  return compact([name, englishName, categoryName, suits, ...cuisines, ...dietNames]);
}

function nearestFirst(venues: Venue[], { midpoint, date, time }: Occasion): NearbyVenue[] {
  const nearby = uniqBy(venues, ({ id }) => id)
    .map((venue) => ({
      ...venue,
      distanceM: Math.round(distanceM(midpoint, venue)),
      isClosed: isClosedAt(venue.hours, date, time),
    }))
    .filter((venue) => venue.distanceM <= SEARCH_REACH_M);
  return sortBy(nearby, ['distanceM']);
}

/** Open venues: the recent ones, those for the member's diet, then the nearest. One of each chain. */
export function rankSuggestions(venues: Venue[], occasion: Occasion): NearbyVenue[] {
  const { kind, diet, recentIds } = occasion;
  const isRecent = ({ id }: Venue) => recentIds.includes(id);
  const suitsDiet = (venue: NearbyVenue) =>
    diet !== null && venue.diets.includes(diet) && venue.distanceM <= DIET_REACH_M;

  const fitting = nearestFirst(venues, occasion).filter(
    (venue) => !venue.isClosed && (isRecent(venue) || CATEGORIES[venue.category].suits === kind),
  );
  const ordered = orderBy(fitting, [isRecent, suitsDiet], ['desc', 'desc']);
  return uniqBy(ordered, ({ name }) => nameKey(name)).slice(0, MAX_RESULTS);
}

/** What the query finds: the recent venues, then the best fits, and among those the nearest. */
export function rankResults(venues: Venue[], occasion: Occasion, query: string): NearbyVenue[] {
  const found = searchItems(nearestFirst(venues, occasion), textsOf, wordsToFind(query));
  const isRecent = ({ id }: Venue) => occasion.recentIds.includes(id);
  return orderBy(found, [isRecent], ['desc']).slice(0, MAX_RESULTS);
}
