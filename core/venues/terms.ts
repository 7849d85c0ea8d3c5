import type { Kind } from '@/core/model/slot';
import type { Venue, VenueCategory } from '@/core/model/venue';
import { termsOfWords, wordsOf } from '@/core/text/wordSearch';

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

export const termOfKind = (kind: Kind) => `for:${kind}`;

export function termsOfVenue(venue: Venue): string[] {
  return [termOfKind(CATEGORIES[venue.category].suits), ...termsOfWords(wordsOfVenue(venue))];
}
