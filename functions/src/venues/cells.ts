import type { Firestore } from 'firebase-admin/firestore';

import type { Position } from '@/core/geo/position';
import type { Venue } from '@/core/model/venue';
import { areaIdsInReach, cellIdsInReach, type CellEntry } from '@/core/venues/cells';
import { collection } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';

export const venueAreasIn = collection<{ id: string; cells: CellEntry[] }>('venueAreas');

/** The venues are one text, which is read many times faster than as Firestore's own maps. */
export const venueCellsIn = collection<{ id: string; json: string }>('venueCells');

/** The venues of the nearest cells, in two round trips however many venues there are. */
export async function readNearestVenues(
  db: Firestore,
  center: Position,
  maxCells: number,
): Promise<Venue[]> {
  const areaRefs = areaIdsInReach(center).map((id) => venueAreasIn(db).doc(id));
  const listed = (await readAll(db, areaRefs)).flatMap(({ cells }) => cells);
  const cellRefs = cellIdsInReach(listed, center)
    .slice(0, maxCells)
    .map((id) => venueCellsIn(db).doc(id));
  return (await readAll(db, cellRefs)).flatMap(({ json }) => JSON.parse(json) as Venue[]);
}
