import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Instant } from '@/core/time/types';
import { useServices } from '@/domains/app/services';
import { reportError } from '@/domains/diagnostics/reportError';
import { useLive } from '@/domains/live/useLive';
import { useAccount } from '@/domains/session/account';
import { readMarksFeed, saveReadMark } from '@/services/repositories/readMarks';

export function useReadMarks() {
  return useLive(readMarksFeed(useServices().firebase, useAccount().userId)).data;
}

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks a chat as read up to the newest message on screen. The background shows none. */
export function useMarkAsRead(matchId: string, readUpTo: Instant | undefined): void {
  const { firebase } = useServices();
  const { userId } = useAccount();
  const isInFront = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
  const marked = useReadMarks()?.find((mark) => mark.matchId === matchId)?.readUpTo ?? 0;

  useEffect(() => {
    if (!isInFront || readUpTo === undefined || readUpTo <= marked) return;
    saveReadMark(firebase, { userId, matchId, readUpTo }).catch(reportError);
  }, [firebase, isInFront, marked, matchId, readUpTo, userId]);
}
