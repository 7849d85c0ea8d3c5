import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import type { Venue } from '@/core/model/venue';
import { venuesIn } from '@/functions/src/platform/collections';
import { withTerms } from '@/functions/src/venues/venues';

import { HELSINKI } from './fixtures';
import { storeAll } from './records';

/** A restaurant in central Helsinki. */
export function aVenue(fields: Partial<Venue> = {}): Venue {
  return {
    id: randomUUID(),
    name: 'Ravintola Aurinko',
    englishName: null,
    category: 'restaurant',
    cuisines: [],
    ...HELSINKI,
    ...fields,
  };
}

export async function addVenues(db: Firestore, fields: Partial<Venue>[]): Promise<Venue[]> {
  const venues = fields.map(aVenue);
  await storeAll(venuesIn(db), venues.map(withTerms));
  return venues;
}
