import { uniq } from 'es-toolkit';

import { lastTermOfWord, termOfWord, wordsOf } from '@/core/text/wordSearch';
import { MINUTE } from '@/core/time/durations';
import { rankResults, rankSuggestions } from '@/core/venues/rank';
import { termOfKind } from '@/core/venues/terms';
import { readOwnMatch } from '@/functions/src/matches/readOwnMatch';
import { memberCall } from '@/functions/src/platform/calls';
import { enforceRateLimit, type RateLimit } from '@/functions/src/platform/rateLimit';

import { readNearest } from './readNearest';

const SEARCHES: RateLimit = {
  name: 'searchVenues',
  uses: 60,
  windowMs: MINUTE,
  message: 'That is a lot of searches. Try again in a minute.',
};

/** Each term costs a count. The other words still narrow the results. */
const WORDS_LOOKED_UP = 3;

/** Both ends of the longest words, as "Cafetoria" starts like every café and ends like none. */
function termsToTry(words: string[]): string[] {
  const longest = [...words].sort((a, b) => b.length - a.length).slice(0, WORDS_LOOKED_UP);
  return uniq([...longest.map(termOfWord), ...longest.map(lastTermOfWord)]);
}

export const searchVenues = memberCall('searchVenues', async (backend, member, input) => {
  const { db } = backend;
  await enforceRateLimit(backend, member.id, SEARCHES);
  const { midpoint, kind } = await readOwnMatch(db, db, {
    matchId: input.matchId,
    userId: member.id,
  });

  if (input.query.trim() === '') {
    return rankSuggestions(await readNearest(db, midpoint, [termOfKind(kind)]), midpoint);
  }
  const words = wordsOf(input.query);
  return rankResults(await readNearest(db, midpoint, termsToTry(words)), midpoint, words);
});
