import { orderBy, uniqBy } from 'es-toolkit';

import { distanceM, type Position } from '@/core/geo/position';
import { RADIUS_M } from '@/core/model/slot';
import type { NearbyVenue, Venue } from '@/core/model/venue';
import { nameKey } from '@/core/text/tidy';
import { relevance } from '@/core/text/wordSearch';

import { wordsOfVenue } from './terms';

export const SEARCH_REACH_M = RADIUS_M.max;
const MAX_RESULTS = 20;

function nearestFirst(venues: Venue[], midpoint: Position): NearbyVenue[] {
  return venues
    .map((venue) => ({ ...venue, distanceM: Math.round(distanceM(midpoint, venue)) }))
    .filter((venue) => venue.distanceM <= SEARCH_REACH_M)
    .sort((a, b) => a.distanceM - b.distanceM);
}

/** The nearest venues, with one branch of each chain. */
export function rankSuggestions(venues: Venue[], midpoint: Position): NearbyVenue[] {
  return uniqBy(nearestFirst(venues, midpoint), ({ name }) => nameKey(name)).slice(0, MAX_RESULTS);
}

/** The venues that the words find: the most relevant first, and among those the nearest. */
export function rankResults(venues: Venue[], midpoint: Position, words: string[]): NearbyVenue[] {
  const found = nearestFirst(venues, midpoint)
    .map((venue) => ({ venue, score: relevance(words, wordsOfVenue(venue)) }))
    .filter(({ score }) => score > 0);
  return orderBy(found, ['score'], ['desc'])
    .slice(0, MAX_RESULTS)
    .map(({ venue }) => venue);
}
