import type { Position } from '@/core/geo/position';
import type { CalendarDate } from '@/core/time/types';

import type { Diet } from './diet';

export type VenueCategory =
  'restaurant' | 'cafe' | 'fast_food' | 'food_court' | 'pub' | 'bakery' | 'canteen';

/** Monday to Sunday, each as `11:00-14:00,17:00-01:00`, or empty if the venue is closed that day. */
export type WeeklyHours = string[];

/** A place to eat, from OpenStreetMap. What is null or empty is not known. */
export type Venue = Position & {
  id: string;
  /** As it is written on the door. */
  name: string;
  englishName: string | null;
  category: VenueCategory;
  /** Lower-case English words, such as "sushi" and "bubble tea". */
  cuisines: string[];
  diets: Diet[];
  hours: WeeklyHours | null;
  address: string | null;
  website: string | null;
  /** The date of the extract that it was imported from. */
  dataDate: CalendarDate | null;
};

/** A search result. Its distance is from the match's midpoint. */
export type NearbyVenue = Venue & {
  distanceM: number;
  /** Whether it is known to be closed at the time of the meal. */
  isClosed: boolean;
};
