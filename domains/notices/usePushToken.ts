import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/domains/app/services';
import { reportError } from '@/domains/diagnostics/reportError';

/**
 * The token of this phone: null while it refuses notifications, and undefined until that is
 * known. The system's prompt waits for `mayAsk`.
 */
export function usePushToken(mayAsk: boolean): string | null | undefined {
  const { push } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['pushToken'],
    queryFn: push.register,
    enabled: mayAsk,
  });

  useEffect(() => {
    if (!mayAsk) return;
    // The member may be back from the phone's settings, or from the prompt itself.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch({ cancelRefetch: false });
    });
    return () => subscription.remove();
  }, [mayAsk, refetch]);

  useEffect(() => {
    if (error) reportError(error);
  }, [error]);

  return data;
}
