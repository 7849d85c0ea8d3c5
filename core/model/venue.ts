import type { Position } from '@/core/geo/position';

export const VENUE_CATEGORIES = ['restaurant', 'cafe', 'fast_food', 'food_court'] as const;
export type VenueCategory = (typeof VENUE_CATEGORIES)[number];

/** A place to eat, from OpenStreetMap. */
export type Venue = Position & {
  id: string;
  /** As it is written on the door. */
  name: string;
  englishName: string | null;
  category: VenueCategory;
  /** Lower-case English words, such as "sushi" and "bubble tea". */
  cuisines: string[];
};

export type StoredVenue = Venue & { terms: string[] };

/** A search result. Its distance is from the match's midpoint. */
export type NearbyVenue = Venue & { distanceM: number };
