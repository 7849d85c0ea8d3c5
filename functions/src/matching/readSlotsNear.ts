import { uniqBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { geohashRanges } from '@/core/geo/geohashRanges';
import { searchAreas, type Area, type Search } from '@/core/matching/searchAreas';
import { slotsIn } from '@/functions/src/platform/collections';
import { filterLists, readUpTo, within } from '@/functions/src/platform/queries';

function queriesOf(db: Firestore, { companyId, kind, groupSize, box, dates }: Area) {
  const slots = companyId
    ? slotsIn(db).where('companyId', '==', companyId)
    : slotsIn(db).where('target', '==', 'open');
  const ofMeal = slots
    .where('state', '==', 'open')
    .where('kind', '==', kind)
    .where('groupSize', '==', groupSize)
    // Only the first range bounds the scan of the index. The others keep documents from being read.
    .orderBy('geohash');

  return filterLists(dates).flatMap((someDates) =>
    geohashRanges(box).map(({ bounds, from, to }) =>
      within(ofMeal, bounds)
        .where('date', 'in', someDates)
        .where('geohash', '>=', from)
        .where('geohash', '<=', to),
    ),
  );
}

/** The open slots in the boxes around the searches' circles. */
export async function readSlotsNear(db: Firestore, searches: Search[], limit: number | null) {
  const queries = searchAreas(searches).flatMap((area) => queriesOf(db, area));
  const { docs, isComplete } = await readUpTo(limit, queries);
  return { slots: uniqBy(docs, ({ id }) => id), isComplete };
}
