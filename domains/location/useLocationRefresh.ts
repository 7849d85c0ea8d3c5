import { useEffect, useEffectEvent } from 'react';

import { Refusal } from '@/core/refusal';
import { isInFront, useOnReturn } from '@/domains/app/appState';
import { useIsOnline } from '@/domains/app/connection';
import { reportError } from '@/domains/diagnostics/reportError';
import { showFailure } from '@/domains/feedback/toasts';
import { Unreachable } from '@/services/firebase/requests';

import { useOwnLocation } from './useOwnLocation';
import { useLocationTracker } from './useLocationTracker';

function onFailure(error: unknown) {
  // Nobody asked for this request: the location stays, and a later opening tries again.
  if (error instanceof Unreachable) return;
  if (error instanceof Refusal) showFailure(error.message);
  else reportError(error);
}

/** Refreshes the location when the app opens, returns from the background or comes back online. */
export function useLocationRefresh(): void {
  const tracker = useLocationTracker();
  const location = useOwnLocation();
  const isOnline = useIsOnline();
  const refresh = () => void tracker.refresh(location, { isOnline }).catch(onFailure);
  const refreshIfOpen = useEffectEvent(() => {
    if (isInFront()) refresh();
  });

  useEffect(() => refreshIfOpen(), [isOnline]);
  useOnReturn(refresh);
}
