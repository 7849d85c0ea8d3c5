import { limitAsync, partition, sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { StoredValue } from './storedValue';

/** Android gives all of AsyncStorage 6 MB, and the outbox must always find room beside this. */
export const CACHE_BYTES = 2_000_000;
const MAX_ENTRY_BYTES = CACHE_BYTES / 4;
/** What the smallest entry counts as, which also bounds how many there are. */
const MIN_ENTRY_BYTES = CACHE_BYTES / 250;

type Folder = {
  value: <Value>(name: string, schema: z.ZodType<Value>) => StoredValue<Value>;
  remove: (names: string[]) => Promise<void>;
};

const listingSchema = z.object({ name: z.string(), bytes: z.number() });
type Listing = z.infer<typeof listingSchema>;

export type CacheEntry<Value> = StoredValue<Value> & {
  /** Keeps the entry from being dropped for room, until the returned function is called. */
  hold: () => () => void;
};

function bytesOf(value: unknown): number {
  return Math.max(MIN_ENTRY_BYTES, new TextEncoder().encode(JSON.stringify(value)).length);
}

/** Copies of server data for opening offline. Those written longest ago make room for new ones. */
export function openCache(folder: Folder) {
  const index = folder.value('cache/index', z.array(listingSchema));
  const heldNames = new Set<string>();

  function namesOverBudget(newestFirst: Listing[]): string[] {
    const [held, others] = partition(newestFirst, ({ name }) => heldNames.has(name));
    const dropped = [];
    let total = sumBy(held, ({ bytes }) => bytes);
    for (const { name, bytes } of others) {
      total += bytes;
      if (total > CACHE_BYTES) dropped.push(name);
    }
    return dropped;
  }

  async function write(name: string, value: unknown): Promise<void> {
    const bytes = bytesOf(value);
    if (bytes > MAX_ENTRY_BYTES) return folder.remove([name]);

    const earlier = (await index.read()) ?? [];
    const listings = [{ name, bytes }, ...earlier.filter((listing) => listing.name !== name)];
    const dropped = namesOverBudget(listings);
    // In this order, an app that is killed halfway leaves no entry that the index doesn't list.
    if (dropped.length > 0) await folder.remove(dropped);
    await index.write(listings.filter((listing) => !dropped.includes(listing.name)));
    await folder.value(name, z.unknown()).write(value);
  }

  const writeInTurn = limitAsync(write, 1);

  return function entry<Value>(key: string): CacheEntry<Value> {
    const name = `cache/entries/${key}`;
    return {
      // Its feed checks and upgrades an entry, as it does what comes from the server.
      read: folder.value(name, z.custom<Value>()).read,
      write: (value) => writeInTurn(name, value),
      hold() {
        heldNames.add(name);
        return () => heldNames.delete(name);
      },
    };
  };
}
