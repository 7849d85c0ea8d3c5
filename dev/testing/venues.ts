import { randomUUID } from 'node:crypto';

import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { Venue } from '@/core/model/venue';
import { venuesIn } from '@/functions/src/platform/collections';
import { venueAreasIn, venueCellsIn } from '@/functions/src/venues/cells';
import { packVenues } from '@/scripts/map/seedVenues';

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
    diets: [],
    hours: null,
    address: null,
    website: null,
    dataDate: null,
    ...HELSINKI,
    ...fields,
  };
}

/** Unlike seeding, this keeps the venues that other tests have added. */
export async function addVenues(db: Firestore, fields: Partial<Venue>[]): Promise<Venue[]> {
  const venues = fields.map(aVenue);
  const { areas, cells } = packVenues(venues);
  await storeAll(venuesIn(db), venues);
  await storeAll(venueCellsIn(db), cells);
  for (const area of areas) {
    const added = { ...area, cells: FieldValue.arrayUnion(...area.cells) };
    await venueAreasIn(db).doc(area.id).set(added, { merge: true });
  }
  return venues;
}
