import type { Kind } from '@/core/model/slot';
import type { VenueCategory } from '@/core/model/venue';

export const CATEGORIES: Record<VenueCategory, { name: string; suits: Kind }> = {
  restaurant: { name: 'Restaurant', suits: 'lunch' },
  cafe: { name: 'Café', suits: 'coffee' },
  fast_food: { name: 'Fast food', suits: 'lunch' },
  food_court: { name: 'Food court', suits: 'lunch' },
  pub: { name: 'Pub', suits: 'lunch' },
  bakery: { name: 'Bakery', suits: 'coffee' },
  canteen: { name: 'Canteen', suits: 'lunch' },
};
