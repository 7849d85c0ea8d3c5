import { DONE_AFTER } from '@/core/model/match';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn } from '@/functions/src/platform/collections';

const PAGE = 500;

/** Marks past matches as done. It needs no transaction, as nothing else changes their state. */
export async function finishMatches(backend: Backend): Promise<void> {
  const { db, now } = backend;
  const { docs } = await matchesIn(db)
    .where('state', 'in', ['proposed', 'confirmed'])
    .where('meetsAt', '<=', now() - DONE_AFTER)
    .select()
    .limit(PAGE)
    .get();
  if (docs.length === 0) return;

  const batch = db.batch();
  docs.forEach(({ id }) => batch.update(matchesIn(db).doc(id), { state: 'done' }));
  await batch.commit();
  if (docs.length === PAGE) await finishMatches(backend);
}
