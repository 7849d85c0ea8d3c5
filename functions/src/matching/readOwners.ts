import { uniq } from 'es-toolkit';

import type { Slot } from '@/core/model/slot';
import { hasSpot, type Spot, type User } from '@/core/model/user';
import type { Backend } from '@/functions/src/platform/backend';
import { blocksIn, usersIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';
import { filterLists, readQueries } from '@/functions/src/platform/queries';

import { readMeetings } from './meetings';

/** A member who was removed and restored has no spot until they set one again. */
export function canBeSeated(user: User): user is User & Spot {
  return user.status === 'active' && hasSpot(user);
}

/** What a pool holds besides its slots. */
export async function readOwners({ db, now }: Backend, slots: Pick<Slot, 'userId'>[]) {
  const userIds = uniq(slots.map(({ userId }) => userId));
  const userRefs = userIds.map((id) => usersIn(db).doc(id));
  const [users, blocks, meetings] = await Promise.all([
    readAll(db, userRefs),
    readQueries(filterLists(userIds).map((ids) => blocksIn(db).where('blockerId', 'in', ids))),
    readMeetings(db, userIds, now()),
  ]);
  return { users: users.filter(canBeSeated), blocks, meetings };
}
