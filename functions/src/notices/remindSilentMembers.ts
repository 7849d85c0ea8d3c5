import { silentIdsOf } from '@/core/matches/silence';
import type { Instant } from '@/core/time/types';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn } from '@/functions/src/platform/collections';
import { forEachDocument } from '@/functions/src/platform/paging';

import { emailOnce } from './emails';

export function remindSilentMembers(backend: Backend, deadline: Instant): Promise<void> {
  const query = matchesIn(backend.db).where('remindsAt', '<=', backend.now());

  return forEachDocument(backend, { query, deadline }, async (match) => {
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
