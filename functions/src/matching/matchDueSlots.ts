import type { Instant } from '@/core/time/types';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn } from '@/functions/src/platform/collections';
import { forEachPage } from '@/functions/src/platform/paging';

import { matchSlots } from './matchSlots';
import { NO_LIMITS } from './readPool';
import { inOneRun } from './run';

const SLOTS_A_PAGE = 2000;

/** The sweep's job. The longest due go first, so a sweep goes on where the last ran out of time. */
export function matchDueSlots(backend: Backend, deadline: Instant): Promise<void> {
  const { db, now } = backend;
  const query = slotsIn(db)
    .where('state', '==', 'open')
    .where('dueAt', '<=', now())
    .orderBy('dueAt');

  return inOneRun(backend, { deadline, limits: NO_LIMITS }, (run) =>
    forEachPage(backend, { query, pageSize: SLOTS_A_PAGE, deadline }, (due) =>
      matchSlots(backend, due, run),
    ),
  );
}
