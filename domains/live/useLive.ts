import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Remote } from '@/core/remote';
import { useIsOnline } from '@/domains/app/connection';
import { perAccount } from '@/domains/session/account';
import type { Feed } from '@/services/firebase/feeds';

import { createLiveStore, type LiveStore } from './liveStore';

const useLiveStores = perAccount(({ storage }) => {
  const stores = new Map<string, unknown>();

  return function storeOf<Data>(feed: Feed<Data>) {
    if (!stores.has(feed.key)) {
      stores.set(feed.key, createLiveStore(feed, storage.cached(feed.key)));
    }
    return stores.get(feed.key) as LiveStore<Data>;
  };
});

/** The one way to read Firestore: live while a screen shows it, and saved for opening offline. */
export function useLive<Data>(feed: Feed<Data>): Remote<Data> {
  const { store, retain } = useLiveStores()(feed);
  const { data, hasFailed, retry } = useStore(store);
  const isOnline = useIsOnline();
  useEffect(() => retain(), [retain]);

  return { data, hasFailed: hasFailed || !isOnline, retry };
}
