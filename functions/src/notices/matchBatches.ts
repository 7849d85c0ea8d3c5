import { DAY, MINUTE } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';
import type { Backend } from '@/functions/src/platform/backend';
import { collection } from '@/functions/src/platform/collections';
import { expiringAt, type Expiring } from '@/functions/src/platform/documents';
import { forEachDocument } from '@/functions/src/platform/paging';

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

export function closeAbandonedBatches(backend: Backend, deadline: Instant): Promise<void> {
  const query = matchBatchesIn(backend.db).where('closesAt', '<=', backend.now());
  return forEachDocument(backend, { query, deadline }, ({ ref }) => ref.update({ closesAt: null }));
}
