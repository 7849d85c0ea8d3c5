import { uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { searchAreas, type Search } from '@/core/matching/searchAreas';
import type { Slot } from '@/core/model/slot';
import type { Backend } from '@/functions/src/platform/backend';
import { blocksIn, slotsIn, usersIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';

import { readMeetings } from './meetings';
import { filterLists, readQueries } from './queries';

/** The open slots in the cells that the searches touch, which reach somewhat past their radii. */
export function readSlotsNear(db: Firestore, searches: Search[]): Promise<Slot[]> {
  const queries = searchAreas(searches).flatMap(({ kind, groupSize, dates, from, to }) =>
    filterLists(dates).map((someDates) =>
      slotsIn(db)
        .where('state', '==', 'open')
        .where('kind', '==', kind)
        .where('groupSize', '==', groupSize)
        .where('date', 'in', someDates)
        .where('geohash', '>=', from)
        .where('geohash', '<', to),
    ),
  );
  return readQueries(queries);
}

/** What a pool holds besides its slots. It leaves out users who have lost access. */
export async function readOwners({ db, now }: Backend, slots: Pick<Slot, 'userId'>[]) {
  const userIds = uniq(slots.map(({ userId }) => userId));
  const userRefs = userIds.map((id) => usersIn(db).doc(id));
  const [users, blocks, meetings] = await Promise.all([
    readAll(db, userRefs),
    readQueries(filterLists(userIds).map((ids) => blocksIn(db).where('blockerId', 'in', ids))),
    readMeetings(db, userIds, now()),
  ]);
  return { users: users.filter(({ status }) => status === 'active'), blocks, meetings };
}
