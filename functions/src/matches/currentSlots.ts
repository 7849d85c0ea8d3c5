import type { Transaction } from 'firebase-admin/firestore';

import type { Slot } from '@/core/model/slot';
import { DAY } from '@/core/time/durations';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn } from '@/functions/src/platform/collections';
import { filterLists, readQueries } from '@/functions/src/platform/queries';

// A weekly limit on Friday still counts Monday's match.
const WORK_WEEK_MS = 5 * DAY;

/** These members' slots of this week and later, in any state. */
export async function readCurrentSlots(
  { db, now }: Backend,
  userIds: string[],
  tx?: Transaction,
): Promise<Slot[]> {
  const current = slotsIn(db).where('endsAt', '>', now() - WORK_WEEK_MS);
  const queries = filterLists(userIds).map((ids) => current.where('userId', 'in', ids));
  return readQueries(queries, tx);
}
