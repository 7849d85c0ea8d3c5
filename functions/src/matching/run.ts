import type { Instant } from '@/core/time/types';
import { matchBatchesIn, newBatch } from '@/functions/src/notices/matchBatches';
import type { Backend } from '@/functions/src/platform/backend';

import type { ReadLimits } from './readPool';

/** One run of the matcher. After its deadline it books no more, and leaves the rest due. */
export type Run = {
  deadline: Instant;
  limits: ReadLimits;
  /** Stores the run's batch when it is first called, and gives its id. */
  openBatch: () => Promise<string>;
  failures: unknown[];
};

/** Does the work as one run. It closes the batch at the end, and then throws any failures. */
export async function inOneRun(
  { db }: Backend,
  { deadline, limits }: Pick<Run, 'deadline' | 'limits'>,
  work: (run: Run) => Promise<void>,
): Promise<void> {
  const batch = matchBatchesIn(db).doc();
  let opening: Promise<string> | undefined;
  const openBatch = () =>
    (opening ??= batch.set(newBatch(batch.id, deadline)).then(() => batch.id));
  const run: Run = { deadline, limits, openBatch, failures: [] };

  try {
    await work(run);
  } finally {
    if (opening) await batch.update({ closesAt: null });
  }
  if (run.failures.length > 0) throw new AggregateError(run.failures, 'Some bookings failed.');
}
