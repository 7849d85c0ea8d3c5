import { silentIdsOf } from '@/core/matches/silence';
import type { Instant } from '@/core/time/types';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn } from '@/functions/src/platform/collections';

import { emailOnce } from './emails';

const MATCHES_A_SWEEP = 200;

export async function remindSilentMembers(backend: Backend, deadline: Instant): Promise<void> {
  const due = matchesIn(backend.db).where('remindsAt', '<=', backend.now()).limit(MATCHES_A_SWEEP);

  await attemptEach((await due.get()).docs, async (match) => {
    if (backend.now() >= deadline) return;
    await attemptEach(silentIdsOf(match.data()), (userId) =>
      emailOnce(backend, `${userId}_${match.id}_unanswered`, {
        userId,
        event: 'unanswered',
        matchIds: [match.id],
      }),
    );
    await match.ref.update({ remindsAt: null });
  });
}
