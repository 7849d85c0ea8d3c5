import { createContext, use, useEffect, useState } from 'react';

import { reportError } from '@/domains/diagnostics/reportError';
import { tellConnectivity } from '@/services/firebase/connection';
import type { Services } from '@/services/services';

export const OnlineContext = createContext(true);

export function useIsOnline(): boolean {
  return use(OnlineContext);
}

/** Follows the phone's connection for `OnlineContext`, and keeps Firestore in step with it. */
export function useConnectionWatch({ connectivity, firebase }: Services): boolean {
  const [isOnline, setOnline] = useState(true);

  useEffect(() => connectivity.watch(setOnline), [connectivity]);

  useEffect(() => {
    if (isOnline) return;
    tellConnectivity(firebase, false).catch(reportError);
    return () => void tellConnectivity(firebase, true).catch(reportError);
  }, [firebase, isOnline]);

  return isOnline;
}
