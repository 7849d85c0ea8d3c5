import { chunk } from 'es-toolkit';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Instant } from '@/core/time/types';

import type { Backend } from './backend';

/**
 * Works through a query until the deadline. When the work fails, each half of the page is tried
 * again, so that a bad document stops no other. The failures are thrown at the end.
 */
export async function forEachPage<Doc>(
  { now }: Backend,
  { query, pageSize, deadline }: { query: Query<Doc>; pageSize: number; deadline: Instant },
  work: (docs: Doc[]) => Promise<unknown>,
): Promise<void> {
  const failures: Error[] = [];

  async function attempt(snapshots: QueryDocumentSnapshot<Doc>[]) {
    const [first, second] = snapshots;
    if (!first || now() >= deadline) return;
    try {
      await work(snapshots.map((snapshot) => snapshot.data()));
    } catch (cause) {
      if (!second) failures.push(new Error(`${first.ref.path} failed.`, { cause }));
      else
        for (const half of chunk(snapshots, Math.ceil(snapshots.length / 2))) await attempt(half);
    }
  }

  let page = query.limit(pageSize);
  while (now() < deadline) {
    const { docs } = await page.get();
    await attempt(docs);
    if (docs.length < pageSize) break;
    page = page.startAfter(docs.at(-1));
  }
  if (failures.length > 0) throw new AggregateError(failures, 'Some documents failed.');
}
