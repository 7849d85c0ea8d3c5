import { upperFirst } from 'es-toolkit';

import type { Diet } from '@/core/model/diet';
import type { Venue } from '@/core/model/venue';

import { CATEGORIES } from './categories';

export const DIET_NAMES: Record<Diet, string> = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  halal: 'Halal',
  kosher: 'Kosher',
  gluten_free: 'Gluten-free',
};

/** Such as "Café" or "Restaurant · Sushi, Japanese". */
export function describeCategory({ category, cuisines }: Venue): string {
  const { name } = CATEGORIES[category];
  const served = cuisines.slice(0, 2).map(upperFirst).join(', ');
  return served ? `${name} · ${served}` : name;
}
