import { isEqual } from 'es-toolkit';

import { nextLookAt, type Meeting } from '@/core/matching/nextLook';
import type { Slot } from '@/core/model/slot';
import type { Instant } from '@/core/time/types';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn } from '@/functions/src/platform/collections';

import { unlessChanged } from './unlessChanged';

/**
 * Takes slots that found no group off the sweep's list. One that has changed since it was read
 * stays due, as whoever changed it has asked for another look.
 */
export function markLookedAt(
  { db }: Backend,
  slots: Slot[],
  { meetings, lookedAt }: { meetings: Meeting[]; lookedAt: Instant },
): Promise<void> {
  return attemptEach(slots, async (seen) => {
    const live = await slotsIn(db).doc(seen.id).get();
    if (!isEqual(live.data(), seen)) return;

    const dueAt = nextLookAt(seen, meetings, lookedAt);
    await unlessChanged(live.ref.update({ dueAt }, { lastUpdateTime: live.updateTime }));
  });
}
