import { useAction } from '@/domains/feedback/useAction';

import { useOutbox } from './useOutbox';

/** What the member can do about a message that the server refused. */
export function useFailedMessages() {
  const { outbox } = useOutbox();
  return {
    retry: useAction((id: string) => outbox.setStatus(id, 'sending')).run,
    discard: useAction(outbox.discard).run,
  };
}
