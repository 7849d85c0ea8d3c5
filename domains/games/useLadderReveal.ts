import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useReducedMotion } from 'react-native-reanimated';
import { z } from 'zod';

import { useServices } from '@/domains/app/services';
import { reportError } from '@/domains/diagnostics/reportError';
import { useAccount } from '@/domains/session/account';

/** Whether a ladder's result may show yet: once its run was watched, or where none would be seen. */
export function useLadderReveal(resultId: string) {
  const { isScreenReaderOn } = useServices();
  const watched = useAccount().storage.value(`watchedLadders/${resultId}`, z.boolean());
  const queryClient = useQueryClient();
  const queryKey = ['watchedLadder', resultId];

  const { data: wasWatched = false } = useQuery({
    queryKey,
    queryFn: async () => (await watched.read()) ?? false,
    staleTime: Infinity,
  });
  const { data: hasScreenReader = false } = useQuery({
    queryKey: ['isScreenReaderOn'],
    queryFn: isScreenReaderOn,
  });
  const skipsRun = useReducedMotion() || hasScreenReader;

  function markWatched() {
    queryClient.setQueryData(queryKey, true);
    watched.write(true).catch(reportError);
  }

  return { isRevealed: wasWatched || skipsRun, skipsRun, markWatched };
}
