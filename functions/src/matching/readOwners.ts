import { uniq } from 'es-toolkit';

import type { Slot } from '@/core/model/slot';
import { canBeMatched } from '@/core/model/user';
import { readRecentMatches } from '@/functions/src/matches/history';
import type { Backend } from '@/functions/src/platform/backend';
import { blocksIn, usersIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';
import { filterLists, readQueries } from '@/functions/src/platform/queries';

/** What a pool holds besides its slots. */
export async function readOwners(backend: Backend, slots: Pick<Slot, 'userId'>[]) {
  const { db } = backend;
  const userIds = uniq(slots.map(({ userId }) => userId));
  const userRefs = userIds.map((id) => usersIn(db).doc(id));
  const [users, blocks, recent] = await Promise.all([
    readAll(db, userRefs),
    readQueries(filterLists(userIds).map((ids) => blocksIn(db).where('blockerId', 'in', ids))),
    readRecentMatches(backend, userIds),
  ]);
  return { users: users.filter(canBeMatched), blocks, ...recent };
}
