import { chunk, differenceBy, uniqBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { venuesIn, withTerms } from '@/functions/src/venues/venues';

import { MAPS_FOLDER, readVenues } from './regionFiles';

const WRITES_PER_BATCH = 250;

/** Makes the `venues` collection hold exactly the bundled regions' venues, and counts them. */
export async function seedVenues(db: Firestore, mapsFolder = MAPS_FOLDER): Promise<number> {
  const venues = uniqBy(readVenues(mapsFolder), ({ id }) => id);
  const stored = await venuesIn(db).select().get();
  const closed = differenceBy(stored.docs, venues, ({ id }) => id);

  for (const part of chunk(venues, WRITES_PER_BATCH)) {
    const batch = db.batch();
    part.forEach((venue) => batch.set(venuesIn(db).doc(venue.id), withTerms(venue)));
    await batch.commit();
  }
  for (const part of chunk(closed, WRITES_PER_BATCH)) {
    const batch = db.batch();
    part.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
  return venues.length;
}
