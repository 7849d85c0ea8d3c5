import { Refusal } from '@/core/refusal';
import type { Instant } from '@/core/time/types';

import type { Backend } from './backend';
import { collection } from './collections';
import { expiringAt, type Expiring } from './documents';

export type RateLimit = { name: string; uses: number; windowMs: number; message: string };

const rateLimitsIn = collection<Expiring & { used: number; resetsAt: Instant }>('rateLimits');

/** Counts one use against a member's limit, and refuses once the limit is reached. */
export async function enforceRateLimit({ db, now }: Backend, userId: string, limit: RateLimit) {
  const ref = rateLimitsIn(db).doc(`${limit.name}_${userId}`);

  await db.runTransaction(async (tx) => {
    const stored = (await tx.get(ref)).data();
    const { used, resetsAt } =
      stored && stored.resetsAt > now() ? stored : { used: 0, resetsAt: now() + limit.windowMs };
    if (used >= limit.uses) throw new Refusal('resource-exhausted', limit.message);
    tx.set(ref, { used: used + 1, resetsAt, ...expiringAt(resetsAt) });
  });
}
