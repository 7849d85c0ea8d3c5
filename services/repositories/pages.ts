import {
  getDocsFromServer,
  limit,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { Page } from '@/core/pages';
import { queryFeed, type Feed } from '@/services/firebase/feeds';

/** A list too long to read at once: its latest page is live, and older ones are read on demand. */
export type Pages<Item> = {
  latest: Feed<Page<Item>>;
  readAfter: (item: Item) => Promise<Page<Item>>;
};

type List<Item> = {
  key: string;
  newestFirst: Query;
  pageSize: number;
  read: (docs: QueryDocumentSnapshot[]) => Item[];
  upgrade: (item: Item) => Item;
  /** An item's values for the fields that the query is ordered by. */
  cursorOf: (item: Item) => unknown[];
};

export function pagesOf<Item>(list: List<Item>): Pages<Item> {
  const { key, newestFirst, pageSize, read, upgrade, cursorOf } = list;
  const onePage = query(newestFirst, limit(pageSize));
  const { watch } = queryFeed(key, onePage, { read: (doc) => doc });
  const pageOf = (docs: QueryDocumentSnapshot[]) => ({
    items: read(docs),
    hasOlder: docs.length === pageSize,
  });
  const upgradePage = (page: Page<Item>) => ({ ...page, items: page.items.map(upgrade) });

  return {
    latest: {
      key,
      upgrade: upgradePage,
      watch: (onData, onError) =>
        watch(({ data, isCurrent }) => onData({ data: pageOf(data), isCurrent }), onError),
    },
    async readAfter(item) {
      const { docs } = await getDocsFromServer(query(onePage, startAfter(...cursorOf(item))));
      return upgradePage(pageOf(docs));
    },
  };
}
