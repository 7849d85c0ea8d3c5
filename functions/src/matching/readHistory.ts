import { RECENTLY_MET_MS } from '@/core/matching/rules';
import type { Backend } from '@/functions/src/platform/backend';
import { blocksIn, matchesIn } from '@/functions/src/platform/collections';
import { filterLists, readQueries, readUpTo } from '@/functions/src/platform/queries';

/** These users' blocks in both directions, and their recent and upcoming matches. */
export async function readHistory(
  { db, now }: Backend,
  userIds: string[],
  maxMatches: number | null,
) {
  const idLists = filterLists(userIds);
  const recent = matchesIn(db)
    .where('meetsAt', '>', now() - RECENTLY_MET_MS)
    .orderBy('meetsAt', 'desc');
  const matchQueries = idLists.map((ids) => recent.where('memberIds', 'array-contains-any', ids));
  const blockQueries = idLists.flatMap((ids) => [
    blocksIn(db).where('blockerId', 'in', ids),
    blocksIn(db).where('blockedId', 'in', ids),
  ]);

  const [blocks, { docs: matches, isComplete }] = await Promise.all([
    readQueries(blockQueries),
    readUpTo(maxMatches, matchQueries),
  ]);
  return { blocks, matches, isComplete };
}
