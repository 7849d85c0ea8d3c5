import { finish } from '@/core/matches/lifecycle/finish';
import { DONE_AFTER_MS } from '@/core/model/match';
import type { Instant } from '@/core/time/types';
import { announce } from '@/functions/src/notices/announce';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn } from '@/functions/src/platform/collections';
import { forEachDocument } from '@/functions/src/platform/paging';

import { commitEffects } from './applyEffects';

/** Nothing else changes a match whose time has passed, so this need not read it again. */
export function finishMatches(backend: Backend, deadline: Instant): Promise<void> {
  const { db, now } = backend;
  const query = matchesIn(db)
    .where('state', 'in', ['proposed', 'confirmed'])
    .where('meetsAt', '<=', now() - DONE_AFTER_MS);

  return forEachDocument(backend, { query, deadline }, async ({ id: matchId }) => {
    const { effects, announcement } = finish(matchId);
    // The notice goes first: if it fails, the next sweep finds the match again.
    await announce(backend, announcement);
    await commitEffects(db, effects);
  });
}
