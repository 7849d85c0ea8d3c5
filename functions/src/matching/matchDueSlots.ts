import { MINUTE } from '@/core/time/durations';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn } from '@/functions/src/platform/collections';
import { dataOf } from '@/functions/src/platform/documents';

import { matchSlots } from './matchSlots';
import { inOneRun } from './run';

// Leaves the sweep's other jobs time before the function is stopped.
const TIME_BUDGET_MS = 2 * MINUTE;

const SLOTS_A_PAGE = 2000;

/** The sweep's job. The longest due go first, so a sweep goes on where the last ran out of time. */
export function matchDueSlots(backend: Backend): Promise<void> {
  const { db, now } = backend;
  let query = slotsIn(db)
    .where('state', '==', 'open')
    .where('dueAt', '<=', now())
    .orderBy('dueAt')
    .limit(SLOTS_A_PAGE);

  return inOneRun(backend, TIME_BUDGET_MS, async (run) => {
    while (now() < run.deadline) {
      const page = await query.get();
      await matchSlots(backend, dataOf(page), run);
      if (page.size < SLOTS_A_PAGE) return;
      query = query.startAfter(page.docs.at(-1));
    }
  });
}
