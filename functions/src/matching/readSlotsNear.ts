import { uniqBy } from 'es-toolkit';
import type { Firestore, Query } from 'firebase-admin/firestore';

import { geohashRanges } from '@/core/geo/geohashRanges';
import { searchAreas, type Area, type Search } from '@/core/matching/searchAreas';
import type { Slot } from '@/core/model/slot';
import { spanOf } from '@/core/slots/dates';
import type { CalendarDate } from '@/core/time/types';
import { slotsIn } from '@/functions/src/platform/collections';
import { readQueries, within } from '@/functions/src/platform/queries';

const MAX_NOT_IN = 10;

/** As one range with holes, because `in` runs the query once for each date. */
function onDates(slots: Query<Slot>, dates: CalendarDate[]): Query<Slot> {
  const { first, last, skipped } = spanOf(dates, MAX_NOT_IN);
  const between = slots.where('date', '>=', first).where('date', '<=', last);
  if (skipped.length === 0) return between;
  return between.where('date', 'not-in', skipped);
}

function queriesOf(db: Firestore, { companyId, kind, groupSize, box, dates }: Area) {
  const slots = companyId
    ? slotsIn(db).where('companyId', '==', companyId)
    : slotsIn(db).where('target', '==', 'open');
  const ofMeal = onDates(slots, dates)
    .where('state', '==', 'open')
    .where('kind', '==', kind)
    .where('groupSize', '==', groupSize)
    // Only the first range bounds the scan of the index. The others keep documents from being read.
    .orderBy('geohash');

  return geohashRanges(box).map(({ bounds, from, to }) =>
    within(ofMeal, bounds).where('geohash', '>=', from).where('geohash', '<=', to),
  );
}

/** The open slots in the boxes around the searches' circles. */
export async function readSlotsNear(db: Firestore, searches: Search[]): Promise<Slot[]> {
  const queries = searchAreas(searches).flatMap((area) => queriesOf(db, area));
  return uniqBy(await readQueries(queries), ({ id }) => id);
}
