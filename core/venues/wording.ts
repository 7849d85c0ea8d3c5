import { upperFirst } from 'es-toolkit';

import type { Venue, VenueCategory } from '@/core/model/venue';

const CATEGORY_NAMES: Record<VenueCategory, string> = {
  restaurant: 'Restaurant',
  cafe: 'Café',
  fast_food: 'Fast food',
  food_court: 'Food court',
};

/** Such as "Café" or "Restaurant · Sushi, Japanese". */
export function describeCategory({ category, cuisines }: Venue): string {
  const served = cuisines.slice(0, 2).map(upperFirst).join(', ');
  return served ? `${CATEGORY_NAMES[category]} · ${served}` : CATEGORY_NAMES[category];
}
