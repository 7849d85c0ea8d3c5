import { useEffect, useSyncExternalStore } from 'react';

import type { Instant } from '@/core/time/types';
import { isInFront, watchAppState } from '@/domains/app/appState';
import { useServices } from '@/domains/app/services';
import { reportError } from '@/domains/diagnostics/reportError';
import { useLive } from '@/domains/live/useLive';
import { useAccount } from '@/domains/session/account';
import { readMarksFeed, saveReadMark } from '@/services/repositories/readMarks';

export function useReadMarks() {
  const { firebase, now } = useServices();
  return useLive(readMarksFeed(firebase, useAccount().userId, now())).data;
}

/** Marks a chat as read up to the newest message on screen. The background shows none. */
export function useMarkAsRead(matchId: string, readUpTo: Instant | undefined): void {
  const { firebase } = useServices();
  const { userId } = useAccount();
  const isShown = useSyncExternalStore(watchAppState, isInFront);
  const marked = useReadMarks()?.find((mark) => mark.matchId === matchId)?.readUpTo ?? 0;

  useEffect(() => {
    if (!isShown || readUpTo === undefined || readUpTo <= marked) return;
    saveReadMark(firebase, { userId, matchId, readUpTo }).catch(reportError);
  }, [firebase, isShown, marked, matchId, readUpTo, userId]);
}
