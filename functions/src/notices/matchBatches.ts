import { DAY, MINUTE } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { collection } from '@/functions/src/platform/collections';
import { expiringAt, type Expiring } from '@/functions/src/platform/documents';

/** The matches that one run of the matcher books. Closing it sends each member one email. */
export type MatchBatch = Expiring & {
  id: string;
  /** When the sweep closes it if its run has crashed, or null once it is closed. */
  closesAt: Instant | null;
};

export const matchBatchesIn = collection<MatchBatch>('matchBatches');

// For a booking that began just before the deadline.
const GRACE_MS = 2 * MINUTE;

export function newBatch(id: string, deadline: Instant): MatchBatch {
  return { id, closesAt: deadline + GRACE_MS, ...expiringAt(deadline + 7 * DAY) };
}

export async function closeAbandonedBatches({ db, now }: Backend): Promise<void> {
  const { docs } = await matchBatchesIn(db).where('closesAt', '<=', now()).get();
  await attemptEach(docs, ({ ref }) => ref.update({ closesAt: null }));
}
