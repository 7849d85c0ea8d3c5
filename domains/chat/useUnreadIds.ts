import { isUnread } from '@/core/chat/unread';
import { MINUTE } from '@/core/time/durations';
import { useNow } from '@/domains/app/useNow';
import { useMatches } from '@/domains/matches/useMatches';
import { useBlockedIds } from '@/domains/safety/useBlockedIds';
import { useAccount } from '@/domains/session/account';

import { useReadMarks } from './useReadMarks';

/** The matches whose chat holds something that the member hasn't seen. */
export function useUnreadIds(): string[] {
  const { userId } = useAccount();
  const { data: matches } = useMatches();
  const marks = useReadMarks();
  const blockedIds = useBlockedIds();
  const now = useNow(MINUTE);
  if (!matches || !marks) return [];

  const reader = { userId, marks, blockedIds };
  return matches.filter((match) => isUnread(match, reader, now)).map(({ id }) => id);
}
