import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useOnReturn } from '@/domains/app/appState';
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

  // The member may be back from the phone's settings, or from the prompt itself.
  useOnReturn(() => {
    if (mayAsk) void refetch({ cancelRefetch: false });
  });

  useEffect(() => {
    if (error) reportError(error);
  }, [error]);

  return data;
}
