import { isEqual, limitAsync } from 'es-toolkit';
import { createStore } from 'zustand';

import type { OutboxEntry } from '@/core/model/message';

import type { StoredValue } from './storedValue';

/** The outbox's entries, oldest first. A change shows only once the phone has stored it. */
export function createOutboxStore(stored: StoredValue<OutboxEntry[]>) {
  const store = createStore<OutboxEntry[]>(() => []);

  const update = limitAsync(async (change: (entries: OutboxEntry[]) => OutboxEntry[]) => {
    const before = (await stored.read()) ?? [];
    const after = change(before);
    if (!isEqual(after, before)) await stored.write(after);
    if (!isEqual(after, store.getState())) store.setState(after, true);
  }, 1);

  return { store, update, restore: () => update((entries) => entries) };
}
