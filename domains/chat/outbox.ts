import type { OutboxEntry, SendStatus } from '@/core/model/message';
import { Refusal } from '@/core/refusal';
import { DAY } from '@/core/time/durations';
import { createOutboxStore } from '@/storage/outboxStore';
import type { StoredValue } from '@/storage/storedValue';

/** So many of the longest messages still fit in the 2 MB that Android can read as one value. */
const MAX_UNSENT = 250;

/** How long a sent message waits for its chat to be opened online again. */
const SENT_RETENTION_MS = 14 * DAY;

export function countUnsent(entries: OutboxEntry[]): number {
  return entries.filter(({ status }) => status !== 'sent').length;
}

/** The member's own messages, from the tap on Send until they come back with their chat. */
export function createOutbox(stored: StoredValue<OutboxEntry[]>) {
  const { store, update, restore } = createOutboxStore(stored);
  const forget = (ids: string[]) =>
    update((entries) => entries.filter(({ id }) => !ids.includes(id)));

  return {
    store,
    restore,

    add: (message: Omit<OutboxEntry, 'status'>) =>
      update((entries) => {
        if (countUnsent(entries) >= MAX_UNSENT) {
          const reason = `${MAX_UNSENT} messages are still unsent. Connect to send those first.`;
          throw new Refusal('resource-exhausted', reason);
        }
        const longAgo = message.writtenAt - SENT_RETENTION_MS;
        const kept = entries.filter(
          ({ status, writtenAt }) => status !== 'sent' || writtenAt > longAgo,
        );
        return [...kept, { ...message, status: 'sending' }];
      }),

    setStatus: (id: string, status: SendStatus) =>
      update((entries) => entries.map((entry) => (entry.id === id ? { ...entry, status } : entry))),

    discard: (id: string) => forget([id]),

    /**
     * For when a chat starts listening. The result takes the ids of each snapshot from the server.
     * Any snapshot covers what was sent before, but one can lag behind a message sent since.
     */
    trackDelivered(matchId: string) {
      const sentBefore = store
        .getState()
        .filter((entry) => entry.matchId === matchId && entry.status === 'sent')
        .map(({ id }) => id);
      return (shownIds: string[]) => forget([...sentBefore, ...shownIds]);
    },
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
