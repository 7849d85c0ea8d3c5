import type { StoredVenue, Venue } from '@/core/model/venue';
import { termsOfVenue } from '@/core/venues/terms';

export function withTerms(venue: Venue): StoredVenue {
  return { ...venue, terms: termsOfVenue(venue) };
}
