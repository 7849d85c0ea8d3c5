import type { Firestore } from 'firebase-admin/firestore';

import { Refusal } from '@/core/refusal';
import type { Complaint } from '@/core/safety/report';
import { DAY } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';
import { collection } from '@/functions/src/platform/collections';
import { dataOf, expiringAt, type Expiring } from '@/functions/src/platform/documents';

type Report = Complaint & {
  id: string;
  /** Null once the reporter has deleted their account. */
  reporterId: string | null;
  aboutId: string;
  matchId: string;
  /** A copy of the reported message, as its sender could erase it. */
  quote: string | null;
  resolvedAt: Instant | null;
  createdAt: Instant;
};

export const reportsIn = collection<Report & Partial<Expiring>>('reports');

const PAGE_SIZE = 100;
const RESOLVED_RETENTION_MS = 365 * DAY;

/** The open reports that have waited longest. */
export async function listReports(db: Firestore) {
  const open = reportsIn(db).where('resolvedAt', '==', null).orderBy('createdAt');
  return dataOf(await open.limit(PAGE_SIZE).get());
}

export function resolveReport(db: Firestore, id: string, now: Instant): Promise<void> {
  const ref = reportsIn(db).doc(id);

  return db.runTransaction(async (tx) => {
    const report = (await tx.get(ref)).data();
    if (report?.resolvedAt !== null) throw new Refusal('not-found', 'No open report has that id.');
    tx.update(ref, { resolvedAt: now, ...expiringAt(now + RESOLVED_RETENTION_MS) });
  });
}
