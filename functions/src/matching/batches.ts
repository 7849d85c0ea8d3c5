import { DAY } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';
import type { Backend } from '@/functions/src/platform/backend';
import { collection } from '@/functions/src/platform/collections';
import { expiringAt, type Expiring } from '@/functions/src/platform/documents';

/** Says that a run of the matcher has ended, so that no more matches will get this `batchId`. */
export type MatchBatch = Expiring & { id: string; createdAt: Instant };

export const matchBatchesIn = collection<MatchBatch>('matchBatches');

/** One run of the matcher. After its deadline it books no more, and leaves the rest due. */
export type Run = { batchId: string; deadline: Instant; booked: number; failures: unknown[] };

/** Does the work as one run, and announces what it booked even if it then failed. */
export async function inOneRun(
  { db, now }: Backend,
  timeBudget: number,
  work: (run: Run) => Promise<void>,
): Promise<void> {
  const batch = matchBatchesIn(db).doc();
  const run: Run = { batchId: batch.id, deadline: now() + timeBudget, booked: 0, failures: [] };
  try {
    await work(run);
  } finally {
    if (run.booked > 0) {
      await batch.set({ id: batch.id, createdAt: now(), ...expiringAt(now() + 7 * DAY) });
    }
  }
  if (run.failures.length > 0) throw new AggregateError(run.failures, 'Some bookings failed.');
}
