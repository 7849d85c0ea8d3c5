import { finish } from '@/core/matches/lifecycle/finish';
import { DONE_AFTER_MS } from '@/core/model/match';
import { announce } from '@/functions/src/notices/announce';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn } from '@/functions/src/platform/collections';

import { commitEffects } from './applyEffects';

const MATCHES_A_SWEEP = 2000;

/** Nothing else changes a match whose time has passed, so this need not read it again. */
export async function finishMatches(backend: Backend): Promise<void> {
  const { db, now } = backend;
  const { docs } = await matchesIn(db)
    .where('state', 'in', ['proposed', 'confirmed'])
    .where('meetsAt', '<=', now() - DONE_AFTER_MS)
    .select()
    .limit(MATCHES_A_SWEEP)
    .get();

  await attemptEach(docs, async ({ id: matchId }) => {
    const { effects, announcement } = finish(matchId);
    // The notice goes first: if it fails, the next sweep finds the match again.
    await announce(backend, announcement);
    await commitEffects(db, effects);
  });
}
