import { useMemo } from 'react';
import { useStore } from 'zustand';

import { chatRows } from '@/core/chat/rows';
import type { Message } from '@/core/model/message';
import { useServices } from '@/domains/app/services';
import { reportError } from '@/domains/diagnostics/reportError';
import { usePages } from '@/domains/live/usePages';
import { useBlockedIds } from '@/domains/safety/useBlockedIds';
import { useAccount } from '@/domains/session/account';
import { messagePages } from '@/services/repositories/messages';
import type { Pages } from '@/services/repositories/pages';

import { useOutbox } from './useOutbox';

/** The outbox drops a sent message only when the chat has it, so its bubble never blinks. */
function useMessagePages(matchId: string): Pages<Message> {
  const { outbox } = useOutbox();
  const { latest, readAfter } = messagePages(useServices().firebase, matchId);

  const watch: typeof latest.watch = (onData, onError) => {
    const dropDelivered = outbox.trackDelivered(matchId);
    return latest.watch((snapshot) => {
      onData(snapshot);
      if (snapshot.isCurrent)
        dropDelivered(snapshot.data.items.map(({ id }) => id)).catch(reportError);
    }, onError);
  };

  return { latest: { ...latest, watch }, readAfter };
}

export function useThread(matchId: string) {
  const { userId } = useAccount();
  const blockedIds = useBlockedIds();
  const entries = useStore(useOutbox().outbox.store);
  const history = usePages(useMessagePages(matchId));

  const rows = useMemo(() => {
    const outbox = entries.filter((entry) => entry.matchId === matchId);
    return chatRows({ userId, messages: history.data ?? [], outbox, blockedIds });
  }, [blockedIds, entries, history.data, matchId, userId]);

  return { rows, history };
}
