import { replaceEqualDeep } from '@tanstack/react-query';
import { debounce } from 'es-toolkit';
import { createStore } from 'zustand';

import type { Remote } from '@/core/remote';
import { SECOND } from '@/core/time/durations';
import { reportError, reportUnlessDenied } from '@/domains/diagnostics/reportError';
import type { Feed, Snapshot } from '@/services/firebase/feeds';
import type { CacheEntry } from '@/storage/cache';

/** How long a feed may be without the server, at its start or later, before it counts as failed. */
const SILENCE_TIMEOUT_MS = 15 * SECOND;

/** Holds a feed's data: first from the phone's cache, then from the server while it is in use. */
export function createLiveStore<Data>(feed: Feed<Data>, cache: CacheEntry<Data>) {
  const store = createStore<Remote<Data>>(() => ({ data: undefined, hasFailed: false, retry }));
  let subscribers = 0;
  let stopWatching: (() => void) | undefined;

  function watch() {
    const fail = () => store.setState({ hasFailed: true });
    const failUnlessHeard = debounce(fail, SILENCE_TIMEOUT_MS);
    const releaseCache = cache.hold();
    let hasServerData = false;
    let saved: Data | undefined;

    function onData(snapshot: Snapshot<Data>) {
      hasServerData ||= snapshot.isCurrent;
      // Until then an empty snapshot means "offline", and must not wipe what the phone has saved.
      if (!hasServerData) return;
      if (snapshot.isCurrent) failUnlessHeard.cancel();
      else failUnlessHeard();
      // What has not changed keeps its identity, so its rows don't render again.
      const data = replaceEqualDeep(store.getState().data, feed.upgrade(snapshot.data));
      store.setState({ data, hasFailed: false });
      if (data !== saved) cache.write(data).catch(reportError);
      saved = data;
    }

    const unsubscribe = feed.watch(onData, (error) => {
      fail();
      reportUnlessDenied(error);
    });
    store.setState({ hasFailed: false });
    failUnlessHeard();

    return () => {
      failUnlessHeard.cancel();
      unsubscribe();
      releaseCache();
    };
  }

  function retry() {
    stopWatching?.();
    stopWatching = watch();
  }

  /** Keeps the feed running until the returned function is called. */
  function retain() {
    if (++subscribers === 1) stopWatching = watch();
    return () => {
      if (--subscribers === 0) stopWatching?.();
    };
  }

  cache
    .read()
    .then((saved) => store.setState(({ data = saved && feed.upgrade(saved) }) => ({ data })))
    .catch(reportError);

  return { store, retain };
}

export type LiveStore<Data> = ReturnType<typeof createLiveStore<Data>>;
