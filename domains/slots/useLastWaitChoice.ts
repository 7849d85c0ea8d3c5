import { createStore, useStore } from 'zustand';

import { reportError } from '@/domains/diagnostics/reportError';
import { perAccount } from '@/domains/session/account';

const useChoiceStore = perAccount(({ storage }) => {
  const stored = storage.value<boolean>('waitsForNew');
  const store = createStore(() => false);
  stored
    .read()
    .then((waitsForNew = false) => store.setState(waitsForNew))
    .catch(reportError);
  store.subscribe((waitsForNew) => void stored.write(waitsForNew).catch(reportError));
  return store;
});

/** The value of "Wait for someone new" when the member last posted. */
export function useLastWaitChoice() {
  const store = useChoiceStore();
  return { waitsForNew: useStore(store), remember: store.setState };
}
