import { z } from 'zod';
import { createStore } from 'zustand';

import { reportError } from '@/domains/diagnostics/reportError';
import type { StoredValue } from '@/storage/storedValue';

export const draftSchema = z.object({ matchId: z.string(), text: z.string() });
type Draft = z.infer<typeof draftSchema>;

const MAX_DRAFTS = 20;

/** What the member has typed and not sent, in the chats that they last typed in. */
export function createDrafts(stored: StoredValue<Draft[]>) {
  const store = createStore<Draft[]>(() => []);

  function textOf(matchId: string): string {
    return store.getState().find((draft) => draft.matchId === matchId)?.text ?? '';
  }

  function setText(matchId: string, text: string): void {
    const others = store.getState().filter((draft) => draft.matchId !== matchId);
    store.setState(text ? [{ matchId, text }, ...others].slice(0, MAX_DRAFTS) : others, true);
  }

  function save(): void {
    stored.write(store.getState()).catch(reportError);
  }

  stored
    .read()
    .then((saved = []) => store.setState((typed) => [...typed, ...saved], true))
    .catch(reportError);

  return { store, textOf, setText, save };
}
