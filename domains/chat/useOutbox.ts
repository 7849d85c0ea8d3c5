import { useStore } from 'zustand';

import { outboxEntrySchema } from '@/core/model/message';
import { reportError } from '@/domains/diagnostics/reportError';
import { perAccount } from '@/domains/session/account';
import { Unreachable } from '@/services/firebase/requests';
import { deliverMessage } from '@/services/repositories/messages';

import { createOutboxSender } from './outboxSender';
import { countUnsent, createOutbox } from './outbox';

export const useOutbox = perAccount(({ storage }, { firebase }) => {
  const outbox = createOutbox(storage.value('outbox', outboxEntrySchema.array()));
  const sender = createOutboxSender(outbox, {
    deliver: (message) => deliverMessage(firebase, message),
    onError(error) {
      if (!(error instanceof Unreachable)) reportError(error);
    },
  });
  outbox.restore().catch(reportError);
  return { outbox, sender };
});

/** How many messages signing out would lose. */
export function useUnsentCount(): number {
  return useStore(useOutbox().outbox.store, countUnsent);
}
