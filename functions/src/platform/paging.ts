import { chunk, forEachAsync } from 'es-toolkit';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { Instant } from '@/core/time/types';

import type { Backend } from './backend';

type Paging<Doc> = { query: Query<Doc>; deadline: Instant; pageSize?: number };

async function* pagesOf<Doc>({ now }: Backend, { query, deadline, pageSize = 100 }: Paging<Doc>) {
  let page = query.limit(pageSize);
  while (now() < deadline) {
    const { docs } = await page.get();
    yield docs;
    if (docs.length < pageSize) return;
    page = page.startAfter(docs.at(-1));
  }
}

function failureOf<Doc>({ ref }: QueryDocumentSnapshot<Doc>, cause: unknown): Error {
  return new Error(`${ref.path} failed.`, { cause });
}

function throwIfAny(failures: Error[]): void {
  if (failures.length > 0) throw new AggregateError(failures, 'Some documents failed.');
}

/** Works through a query until the deadline, several documents at once. Failures are thrown at the end. */
export async function forEachDocument<Doc>(
  backend: Backend,
  { atOnce = 10, ...paging }: Paging<Doc> & { atOnce?: number },
  work: (doc: QueryDocumentSnapshot<Doc>) => Promise<unknown>,
): Promise<void> {
  const failures: Error[] = [];

  async function attempt(doc: QueryDocumentSnapshot<Doc>) {
    if (backend.now() >= paging.deadline) return;
    try {
      await work(doc);
    } catch (cause) {
      failures.push(failureOf(doc, cause));
    }
  }

  for await (const page of pagesOf(backend, paging)) {
    await forEachAsync(page, attempt, { concurrency: atOnce });
  }
  throwIfAny(failures);
}

/**
 * The same for work that takes a whole page. When it fails, each half of the page is tried again,
 * so that a bad document stops no other.
 */
export async function forEachPage<Doc>(
  backend: Backend,
  paging: Paging<Doc>,
  work: (docs: Doc[]) => Promise<unknown>,
): Promise<void> {
  const failures: Error[] = [];

  async function attempt(docs: QueryDocumentSnapshot<Doc>[]) {
    const [first, second] = docs;
    if (!first || backend.now() >= paging.deadline) return;
    try {
      await work(docs.map((doc) => doc.data()));
    } catch (cause) {
      if (!second) failures.push(failureOf(first, cause));
      else for (const half of chunk(docs, Math.ceil(docs.length / 2))) await attempt(half);
    }
  }

  for await (const page of pagesOf(backend, paging)) await attempt(page);
  throwIfAny(failures);
}
