import { DAY, MINUTE } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { collection } from '@/functions/src/platform/collections';
import { expiringAt, type Expiring } from '@/functions/src/platform/documents';

/** The matches that one run of the matcher books. Once it is closed, it gets no more. */
export type MatchBatch = Expiring & {
  id: string;
  /** When the sweep closes it in place of a run that has died, or null once it is closed. */
  closesAt: Instant | null;
};

export const matchBatchesIn = collection<MatchBatch>('matchBatches');

/** One run of the matcher. After its deadline it books no more, and leaves the rest due. */
export type Run = {
  deadline: Instant;
  /** Stores the run's batch when it is first called, and gives its id. */
  openBatch: () => Promise<string>;
  failures: unknown[];
};

// For a booking that began just before the deadline.
const GRACE = 2 * MINUTE;

export function newBatch(id: string, deadline: Instant): MatchBatch {
  return { id, closesAt: deadline + GRACE, ...expiringAt(deadline + 7 * DAY) };
}

/** Does the work as one run, and closes its batch even if it then failed. */
export async function inOneRun(
  { db, now }: Backend,
  timeBudget: number,
  work: (run: Run) => Promise<void>,
): Promise<void> {
  const batch = matchBatchesIn(db).doc();
  const deadline = now() + timeBudget;
  let opening: Promise<string> | undefined;
  const openBatch = () =>
    (opening ??= batch.set(newBatch(batch.id, deadline)).then(() => batch.id));
  const run: Run = { deadline, openBatch, failures: [] };

  try {
    await work(run);
  } finally {
    if (opening) await batch.update({ closesAt: null });
  }
  if (run.failures.length > 0) throw new AggregateError(run.failures, 'Some bookings failed.');
}

export async function closeAbandonedBatches({ db, now }: Backend): Promise<void> {
  const { docs } = await matchBatchesIn(db).where('closesAt', '<=', now()).get();
  await attemptEach(docs, ({ ref }) => ref.update({ closesAt: null }));
}
