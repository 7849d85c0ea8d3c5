import type { Venue } from '@/core/model/venue';
import { termsOfVenue } from '@/core/venues/terms';
import { collection } from '@/functions/src/platform/collections';

type StoredVenue = Venue & { terms: string[] };

export const venuesIn = collection<StoredVenue>('venues');

export function withTerms(venue: Venue): StoredVenue {
  return { ...venue, terms: termsOfVenue(venue) };
}
