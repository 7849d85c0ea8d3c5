import { limitAsync } from 'es-toolkit';

/** Works through the items so that one failure stops no other, then throws the failures. */
export async function attemptEach<Item>(
  items: Item[],
  work: (item: Item) => Promise<unknown>,
  { atOnce = 10 } = {},
): Promise<void> {
  const limitedWork = limitAsync(work, atOnce);
  const results = await Promise.allSettled(items.map((item) => limitedWork(item)));
  const failures = results.flatMap((result): unknown[] =>
    result.status === 'rejected' ? [result.reason] : [],
  );
  if (failures.length > 0) {
    throw new AggregateError(failures, `${failures.length} of ${items.length} failed.`);
  }
}
