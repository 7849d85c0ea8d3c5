import Ionicons from '@expo/vector-icons/Ionicons';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { reportError } from '@/domains/diagnostics/reportError';
import { useSignedInAccount } from '@/domains/session/useSignedInAccount';
import { restoreAppearance } from '@/domains/settings/appearance';
import type { Services } from '@/services/services';

preventAutoHideAsync().catch(reportError);

/** Holds the splash screen while the app reads what the phone has. It waits for no server. */
export function useStartUp({ firebase }: Services) {
  const account = useSignedInAccount(firebase);
  const [hasLook, setHasLook] = useState(false);
  const isReady = hasLook && account !== undefined;

  useEffect(() => {
    void Promise.all([restoreAppearance(), Ionicons.loadFont()])
      .catch(reportError)
      .then(() => setHasLook(true));
  }, []);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return { isReady, account: account ?? null };
}
