import { DONE_AFTER } from '@/core/model/match';
import { announce } from '@/functions/src/notices/announce';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn } from '@/functions/src/platform/collections';

const MATCHES_A_SWEEP = 2000;

/** Marks past matches as done. It needs no transaction, as nothing else changes their state. */
export async function finishMatches(backend: Backend): Promise<void> {
  const { db, now } = backend;
  const { docs } = await matchesIn(db)
    .where('state', 'in', ['proposed', 'confirmed'])
    .where('meetsAt', '<=', now() - DONE_AFTER)
    .select()
    .limit(MATCHES_A_SWEEP)
    .get();

  await attemptEach(docs, async ({ id: matchId }) => {
    // The notice goes first: if it fails, the next sweep finds the match again.
    await announce(backend, { id: `${matchId}_rate`, type: 'rate', matchId });
    await matchesIn(db).doc(matchId).update({ state: 'done' });
  });
}
