import type { NewText } from '@/core/model/message';
import { SECOND } from '@/core/time/durations';

import type { Outbox } from './outbox';

type Transport = {
  deliver: (message: NewText) => Promise<'sent' | 'failed'>;
  onError: (error: unknown) => void;
};

const RETRY_DELAY_MS = 5 * SECOND;

/** Sends what waits in the outbox, one message at a time, so that none overtakes another. */
export function createOutboxSender(outbox: Outbox, { deliver, onError }: Transport) {
  let isOn = false;
  let isBusy = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const nextMessage = () =>
    isOn ? outbox.store.getState().find(({ status }) => status === 'sending') : undefined;

  async function flush() {
    if (isBusy) return;
    isBusy = true;
    clearTimeout(retryTimer);
    try {
      for (let message = nextMessage(); message; message = nextMessage()) {
        await outbox.setStatus(message.id, await deliver(message));
      }
    } catch (error) {
      onError(error);
      retryTimer = setTimeout(() => void flush(), RETRY_DELAY_MS);
    } finally {
      isBusy = false;
    }
  }

  outbox.store.subscribe(() => void flush());

  return {
    start: () => {
      isOn = true;
      void flush();
    },
    stop: () => {
      isOn = false;
      clearTimeout(retryTimer);
    },
  };
}
