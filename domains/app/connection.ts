import { focusManager, onlineManager } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { createContext, use, useEffect, useState } from 'react';

import { reportError } from '@/domains/diagnostics/reportError';
import { reconnect } from '@/services/firebase/connection';
import type { Services } from '@/services/services';

import { watchAppState } from './appState';

export const OnlineContext = createContext(true);

export function useIsOnline(): boolean {
  return use(OnlineContext);
}

/** Follows the phone's connection for `OnlineContext`, and keeps Firestore and queries in step. */
export function useConnectionWatch({ connectivity, firebase }: Services): boolean {
  const [isOnline, setOnline] = useState(true);

  useEffect(() => watchAppState((state) => focusManager.setFocused(state === 'active')), []);

  useEffect(() => {
    let last: { isConnected: boolean; networkType?: string } | undefined;
    return connectivity.watch((isConnected, networkType) => {
      const hasChanged = last ? !isEqual(last, { isConnected, networkType }) : !isConnected;
      last = { isConnected, networkType };
      if (hasChanged) reconnect(firebase, isConnected).catch(reportError);
      onlineManager.setOnline(isConnected);
      setOnline(isConnected);
    });
  }, [connectivity, firebase]);

  return isOnline;
}
