import { range, uniq } from 'es-toolkit';

import type { Kind } from '@/core/model/slot';
import type { Venue, VenueCategory } from '@/core/model/venue';
import { findsWord, LONG_WORD, wordsOf } from '@/core/text/wordSearch';

const CATEGORIES: Record<VenueCategory, { suits: Kind; words: string }> = {
  restaurant: { suits: 'lunch', words: 'restaurants lunch' },
  cafe: { suits: 'coffee', words: 'cafes coffee' },
  fast_food: { suits: 'lunch', words: 'fast food lunch' },
  food_court: { suits: 'lunch', words: 'food courts lunch' },
};

/** The words that find a venue. Plurals stand for both forms, as "noodle" starts "noodles". */
export function wordsOfVenue({ name, englishName, category, cuisines }: Venue): string[] {
  const plurals = cuisines.map((cuisine) => `${cuisine}s`);
  return wordsOf([name, englishName, CATEGORIES[category].words, ...plurals].join(' '));
}

function piecesThatFind(word: string): string[] {
  const letters = Array.from(word);
  return letters
    .flatMap((_, start) =>
      range(1, LONG_WORD + 1).map((length) => letters.slice(start, start + length).join('')),
    )
    .filter((piece) => findsWord(piece, word));
}

export const termOfKind = (kind: Kind) => `for:${kind}`;

/** Every venue that a typed word finds is stored with this term. */
export const termOfWord = (typed: string) => Array.from(typed).slice(0, LONG_WORD).join('');

/** Firestore has no text search, so a venue is stored with all the terms that may ask for it. */
export function termsOfVenue(venue: Venue): string[] {
  const pieces = wordsOfVenue(venue).flatMap(piecesThatFind);
  return [termOfKind(CATEGORIES[venue.category].suits), ...uniq(pieces)];
}
