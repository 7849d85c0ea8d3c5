import { chunk, flatMapAsync } from 'es-toolkit';
import type { Query, Transaction } from 'firebase-admin/firestore';

import type { Bounds } from '@/core/geo/bounds';
import type { Position } from '@/core/geo/position';
import { dataOf } from '@/functions/src/platform/documents';

/** Splits values into lists that are short enough for one Firestore filter. */
export function filterLists<Value>(values: Value[]): Value[][] {
  return chunk(values, 30);
}

export function within<Doc extends Position>(query: Query<Doc>, bounds: Bounds): Query<Doc> {
  return query
    .where('lat', '>=', bounds.south)
    .where('lat', '<=', bounds.north)
    .where('lng', '>=', bounds.west)
    .where('lng', '<=', bounds.east);
}

export function readQueries<Doc>(queries: Query<Doc>[], tx?: Transaction): Promise<Doc[]> {
  const read = async (query: Query<Doc>) => dataOf(await (tx ? tx.get(query) : query.get()));
  return flatMapAsync(queries, read, { concurrency: 20 });
}

/** Reads at most about `limit` documents, shared evenly among the queries. Null reads them all. */
export async function readUpTo<Doc>(
  limit: number | null,
  queries: Query<Doc>[],
): Promise<{ docs: Doc[]; isComplete: boolean }> {
  if (limit === null) return { docs: await readQueries(queries), isComplete: true };
  const share = Math.ceil(limit / queries.length);
  const pages = await Promise.all(queries.map((query) => query.limit(share).get()));
  return { docs: pages.flatMap(dataOf), isComplete: pages.every(({ size }) => size < share) };
}
