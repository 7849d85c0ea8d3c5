import { isEqual } from 'es-toolkit';

import { nextCheckAt, type Meeting } from '@/core/matching/nextCheck';
import type { Slot } from '@/core/model/slot';
import type { Instant } from '@/core/time/types';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn } from '@/functions/src/platform/collections';
import { unlessChanged } from '@/functions/src/platform/unlessChanged';

/** Takes slots that found no group off the sweep's list, unless they changed during the check. */
export function markChecked(
  { db }: Backend,
  slots: Slot[],
  { meetings, checkedAt }: { meetings: Meeting[]; checkedAt: Instant },
): Promise<void> {
  return attemptEach(slots, async (checked) => {
    const live = await slotsIn(db).doc(checked.id).get();
    if (!isEqual(live.data(), checked)) return;

    const dueAt = nextCheckAt(checked, meetings, checkedAt);
    await unlessChanged(live.ref.update({ dueAt }, { lastUpdateTime: live.updateTime }));
  });
}
