import { createStore, useStore } from 'zustand';

import { perAccount } from '@/domains/session/account';

const useLastPostStore = perAccount(() => createStore<string | null>(() => null));

/** The series that the member has just posted, for as long as Home reports on it. */
export function useLastPost() {
  const store = useLastPostStore();
  return { seriesId: useStore(store), setSeriesId: store.setState };
}
