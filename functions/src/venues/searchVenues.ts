import { MINUTE } from '@/core/time/durations';
import { rankResults, rankSuggestions } from '@/core/venues/rank';
import { readOwnMatch } from '@/functions/src/matches/readOwnMatch';
import { memberCall } from '@/functions/src/platform/calls';
import { venuesIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';
import { enforceRateLimit, type RateLimit } from '@/functions/src/platform/rateLimit';

import { readNearestVenues } from './cells';

const SEARCHES: RateLimit = {
  name: 'searchVenues',
  uses: 60,
  windowMs: MINUTE,
  message: 'That is a lot of searches. Try again in a minute.',
};

/** Suggestions are among the nearest venues, while a name can be anywhere in reach. */
const CELLS_READ = { toSuggest: 6, toSearch: 16 };

export const searchVenues = memberCall('searchVenues', async (backend, member, input) => {
  const { db } = backend;
  const { matchId, query, recentIds } = input;
  const [{ midpoint, kind, date, timeProposal }] = await Promise.all([
    readOwnMatch(db, db, { matchId, userId: member.id }),
    enforceRateLimit(backend, member.id, SEARCHES),
  ]);

  const isSearch = query.trim() !== '';
  const recentRefs = recentIds.map((id) => venuesIn(db).doc(id));
  const [recent, nearest] = await Promise.all([
    readAll(db, recentRefs),
    readNearestVenues(db, midpoint, isSearch ? CELLS_READ.toSearch : CELLS_READ.toSuggest),
  ]);

  const venues = [...recent, ...nearest];
  const time = input.time ?? timeProposal.choice;
  const occasion = { midpoint, kind, date, time, diet: member.diet, recentIds };
  return isSearch ? rankResults(venues, occasion, query) : rankSuggestions(venues, occasion);
});
