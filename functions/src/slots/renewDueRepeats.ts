import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { dataOf } from '@/functions/src/platform/documents';

import { repeatsIn } from './ownSlots';
import { pauseIfUnattended } from './pauseRepeat';
import { renewRepeat } from './renewRepeat';

const REPEATS_A_SWEEP = 2000;

/** The sweep's job. It only posts: the matcher runs after it, and sees the renewals all at once. */
export async function renewDueRepeats(backend: Backend): Promise<void> {
  const due = repeatsIn(backend.db).where('renewsAt', '<=', backend.now()).limit(REPEATS_A_SWEEP);
  await attemptEach(dataOf(await due.get()), async (repeat) => {
    const isPaused = await pauseIfUnattended(backend, repeat);
    if (!isPaused) await renewRepeat(backend, repeat);
  });
}
