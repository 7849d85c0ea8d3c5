import type { Repeat } from '@/core/model/slot';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { dataOf } from '@/functions/src/platform/documents';

import { repeatsIn } from './ownSlots';
import { pauseIfUnattended } from './pauseRepeat';
import { renewRepeat } from './renewRepeat';

const REPEATS_A_SWEEP = 1000;

async function pauseOrRenew(backend: Backend, repeat: Repeat): Promise<void> {
  const isPaused = await pauseIfUnattended(backend, repeat);
  if (!isPaused) await renewRepeat(backend, repeat);
}

/** The sweep's job. It only posts: the matcher runs after it, and sees the renewals all at once. */
export async function renewDueRepeats(backend: Backend): Promise<void> {
  const due = repeatsIn(backend.db).where('renewsAt', '<=', backend.now()).limit(REPEATS_A_SWEEP);
  const repeats = dataOf(await due.get());
  // One at a time, as transactions that each query and add slots can wait on each other's locks.
  await attemptEach(repeats, (repeat) => pauseOrRenew(backend, repeat), { atOnce: 1 });
}
