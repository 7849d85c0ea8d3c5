import { unionBy } from 'es-toolkit';

import { isUnread } from '@/core/chat/unread';
import { MINUTE } from '@/core/time/durations';
import { useServices } from '@/domains/app/services';
import { useNow } from '@/domains/app/useNow';
import { useLive } from '@/domains/live/useLive';
import { useMatches } from '@/domains/matches/useMatches';
import { useBlockedIds } from '@/domains/safety/useBlockedIds';
import { useAccount } from '@/domains/session/account';
import { olderChatsFeed } from '@/services/repositories/matches';

import { useReadMarks } from './useReadMarks';

/** The matches whose chat holds something that the member hasn't seen. */
export function useUnreadIds(): string[] {
  const { userId } = useAccount();
  const { data: matches } = useMatches();
  const marks = useReadMarks();
  const blockedIds = useBlockedIds();
  const now = useNow(MINUTE);
  const { data: olderChats = [] } = useLive(olderChatsFeed(useServices().firebase, userId, now));
  if (!matches || !marks) return [];

  const reader = { userId, marks, blockedIds };
  return unionBy(matches, olderChats, ({ id }) => id)
    .filter((match) => isUnread(match, reader, now))
    .map(({ id }) => id);
}
