import { createHash } from 'node:crypto';

import { differenceBy, groupBy } from 'es-toolkit';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import type { Venue } from '@/core/model/venue';
import { areaIdOf, splitIntoCells } from '@/core/venues/cells';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import { venuesIn } from '@/functions/src/platform/collections';
import { writeInBatches } from '@/functions/src/platform/writeInBatches';
import { venueAreasIn, venueCellsIn } from '@/functions/src/venues/cells';

import { MAPS_FOLDER, readVenues } from './regionFiles';

/** A cell is named by what it holds, so no area ever lists a cell that has changed since. */
export function packVenues(venues: Venue[]) {
  const packed = Object.entries(groupBy(venues, areaIdOf)).map(([id, inArea]) => ({
    id,
    cells: splitIntoCells(inArea).map(({ bounds, venues: inCell }) => {
      const json = JSON.stringify(inCell);
      return { id: createHash('sha256').update(json).digest('hex').slice(0, 20), bounds, json };
    }),
  }));
  return {
    areas: packed.map((area) => ({
      id: area.id,
      cells: area.cells.map(({ id, bounds }) => ({ id, bounds })),
    })),
    cells: packed.flatMap(({ cells }) => cells.map(({ id, json }) => ({ id, json }))),
  };
}

async function deleteOthers<Doc>(collection: CollectionReference<Doc>, kept: { id: string }[]) {
  const { docs } = await collection.select().get();
  const others = differenceBy(docs, kept, ({ id }) => id);
  await writeInBatches(collection.firestore, others, (batch, { ref }) => batch.delete(ref));
}

/** New cells are stored before an area lists them, and old ones go last, so search works meanwhile. */
export async function storeForSearch(db: Firestore, venues: Venue[]): Promise<void> {
  const { areas, cells } = packVenues(venues);
  // One at a time, as a batch of cells would be larger than a request may be.
  await attemptEach(cells, (cell) => venueCellsIn(db).doc(cell.id).set(cell));
  await attemptEach(areas, (area) => venueAreasIn(db).doc(area.id).set(area));
  await deleteOthers(venueAreasIn(db), areas);
  await deleteOthers(venueCellsIn(db), cells);
}

/** Makes Firestore hold exactly the imported venues, and counts them. */
export async function seedVenues(db: Firestore, mapsFolder = MAPS_FOLDER): Promise<number> {
  const venues = readVenues(mapsFolder);
  await writeInBatches(db, venues, (batch, venue) => batch.set(venuesIn(db).doc(venue.id), venue));
  await storeForSearch(db, venues);
  await deleteOthers(venuesIn(db), venues);
  return venues.length;
}
