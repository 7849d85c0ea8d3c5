/** The newest part of a long list, newest first. */
export type Page<Item> = { items: Item[]; hasOlder: boolean };

/** The way to the items that lie beyond those on screen. */
export type OlderItems = { load: () => void; hasFailed: boolean };

/**
 * The latest page, followed by the known items that have slid out of it. If the two don't
 * overlap, items may be missing between them, so the known ones go.
 */
export function joinLatest<Item extends { id: string }>(
  latest: Page<Item>,
  known = latest,
): Page<Item> {
  const oldestId = latest.items.at(-1)?.id;
  const overlap = known.items.findIndex(({ id }) => id === oldestId);
  if (!latest.hasOlder || overlap < 0) return latest;
  return { items: [...latest.items, ...known.items.slice(overlap + 1)], hasOlder: known.hasOlder };
}

/** Adds the page that was read after `lastId`, unless the list no longer ends there. */
export function joinOlder<Item extends { id: string }>(
  known: Page<Item>,
  lastId: string,
  older: Page<Item>,
): Page<Item> {
  if (known.items.at(-1)?.id !== lastId) return known;
  return { items: [...known.items, ...older.items], hasOlder: older.hasOlder };
}
