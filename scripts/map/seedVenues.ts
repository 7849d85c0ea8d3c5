import { differenceBy, uniqBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { venuesIn } from '@/functions/src/platform/collections';
import { writeInBatches } from '@/functions/src/platform/writeInBatches';
import { withTerms } from '@/functions/src/venues/venues';

import { MAPS_FOLDER, readVenues } from './regionFiles';

/** Makes the `venues` collection hold exactly the bundled regions' venues, and counts them. */
export async function seedVenues(db: Firestore, mapsFolder = MAPS_FOLDER): Promise<number> {
  const venues = uniqBy(readVenues(mapsFolder), ({ id }) => id);
  const stored = await venuesIn(db).select().get();
  const closed = differenceBy(stored.docs, venues, ({ id }) => id);

  await writeInBatches(db, venues, (batch, venue) =>
    batch.set(venuesIn(db).doc(venue.id), withTerms(venue)),
  );
  await writeInBatches(db, closed, (batch, { ref }) => batch.delete(ref));
  return venues.length;
}
