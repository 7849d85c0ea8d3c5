import { minBy, omit } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { boundsAround } from '@/core/geo/bounds';
import type { Position } from '@/core/geo/position';
import type { Venue } from '@/core/model/venue';
import { SEARCH_REACH_M } from '@/core/venues/rank';
import { venuesIn } from '@/functions/src/platform/collections';
import { dataOf } from '@/functions/src/platform/documents';
import { within } from '@/functions/src/platform/queries';

/** How many venues a search reads where there are plenty. */
const VENUES_READ = { min: 60, max: 200 };
const FINEST_STEP_M = 25;

type Search = { db: Firestore; center: Position; term: string };

function venuesWithin({ db, center, term }: Search, reachM: number) {
  return within(venuesIn(db).where('terms', 'array-contains', term), boundsAround(center, reachM));
}

async function countWithin(search: Search, reachM: number): Promise<number> {
  return (await venuesWithin(search, reachM).count().get()).data().count;
}

/** Bisects to a reach that holds enough venues but not too many. Counting 1,000 costs one read. */
async function narrowReach(search: Search): Promise<number> {
  let tooShort = 0;
  let tooLong: number = SEARCH_REACH_M;
  while (tooLong - tooShort > FINEST_STEP_M) {
    const reachM = (tooShort + tooLong) / 2;
    const count = await countWithin(search, reachM);
    if (count > VENUES_READ.max) tooLong = reachM;
    else if (count < VENUES_READ.min) tooShort = reachM;
    else return reachM;
  }
  return tooLong;
}

/** The venues closest around a point that are stored with the rarest of these terms. */
export async function readNearest(
  db: Firestore,
  center: Position,
  terms: string[],
): Promise<Venue[]> {
  const searches = await Promise.all(
    terms.map(async (term) => {
      const search = { db, center, term };
      return { ...search, count: await countWithin(search, SEARCH_REACH_M) };
    }),
  );
  const rarest = minBy(searches, ({ count }) => count);
  if (!rarest?.count) return [];

  const reachM = rarest.count > VENUES_READ.max ? await narrowReach(rarest) : SEARCH_REACH_M;
  const stored = dataOf(await venuesWithin(rarest, reachM).limit(VENUES_READ.max).get());
  return stored.map((venue) => omit(venue, ['terms']));
}
