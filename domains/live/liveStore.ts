import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';

import type { Remote } from '@/core/remote';
import { SECOND } from '@/core/time/durations';
import { reportError, reportUnlessDenied } from '@/domains/diagnostics/reportError';
import type { Feed, Reading } from '@/services/firebase/feeds';
import type { CacheEntry } from '@/storage/cache';

const PATIENCE = 15 * SECOND;

/** Holds a feed's data: first from the phone's cache, then from the server while it is in use. */
export function createLiveStore<Data>(feed: Feed<Data>, cache: CacheEntry<Data>) {
  const store = createStore<Remote<Data>>(() => ({ data: undefined, hasFailed: false, retry }));
  let users = 0;
  let stopWatching: (() => void) | undefined;

  function watch() {
    const fail = () => store.setState({ hasFailed: true });
    const timer = setTimeout(fail, PATIENCE);
    const letGo = cache.hold();
    let hasHeardFromServer = false;
    let saved: Data | undefined;

    function onReading(reading: Reading<Data>) {
      hasHeardFromServer ||= reading.isCurrent;
      // Until then an empty reading means "offline", and must not wipe what the phone has saved.
      if (!hasHeardFromServer) return;
      clearTimeout(timer);
      // What has not changed keeps its identity, so its rows don't render again.
      const data = replaceEqualDeep(store.getState().data, reading.data);
      store.setState({ data, hasFailed: false });
      if (data !== saved) cache.write(data).catch(reportError);
      saved = data;
    }

    const unsubscribe = feed.watch(onReading, (error) => {
      fail();
      reportUnlessDenied(error);
    });
    store.setState({ hasFailed: false });

    return () => {
      clearTimeout(timer);
      unsubscribe();
      letGo();
    };
  }

  function retry() {
    stopWatching?.();
    stopWatching = watch();
  }

  /** Keeps the feed running until the returned function is called. */
  function retain() {
    if (++users === 1) stopWatching = watch();
    return () => {
      if (--users === 0) stopWatching?.();
    };
  }

  cache
    .read()
    .then((saved) => store.setState(({ data = saved }) => ({ data })))
    .catch(reportError);

  return { store, retain };
}

export type LiveStore<Data> = ReturnType<typeof createLiveStore<Data>>;
