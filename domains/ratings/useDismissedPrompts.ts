import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { useAction } from '@/domains/feedback/useAction';
import { useAccount } from '@/domains/session/account';

const QUERY_KEY = ['dismissedRatingPrompts'];

// More meals than anybody has in the week that Home asks about one.
const IDS_KEPT = 30;

/** The matches that Home no longer asks about on this phone. They are undefined until read. */
export function useDismissedPrompts() {
  const stored = useAccount().storage.value('dismissedRatingPrompts', z.array(z.string()));
  const queryClient = useQueryClient();
  const { data: matchIds } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await stored.read()) ?? [],
    staleTime: Infinity,
  });
  const dismiss = useAction(async (matchId: string) => {
    const latest = [matchId, ...(matchIds ?? [])].slice(0, IDS_KEPT);
    await stored.write(latest);
    queryClient.setQueryData(QUERY_KEY, latest);
  });
  return { matchIds, dismiss: dismiss.run };
}
