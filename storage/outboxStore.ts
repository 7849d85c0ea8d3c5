import { isEqual, Mutex } from 'es-toolkit';
import { createStore } from 'zustand';

import type { OutboxEntry } from '@/core/model/message';

import type { StoredValue } from './storedValue';

/** The outbox's entries, oldest first. A change shows only once the phone has stored it. */
export function createOutboxStore(stored: StoredValue<OutboxEntry[]>) {
  const store = createStore<OutboxEntry[]>(() => []);
  const oneAtATime = new Mutex();

  async function update(change: (entries: OutboxEntry[]) => OutboxEntry[]): Promise<void> {
    await oneAtATime.acquire();
    try {
      const before = (await stored.read()) ?? [];
      const after = change(before);
      if (!isEqual(after, before)) await stored.write(after);
      if (!isEqual(after, store.getState())) store.setState(after, true);
    } finally {
      oneAtATime.release();
    }
  }

  return { store, update, restore: () => update((entries) => entries) };
}
