import { useQuery } from '@tanstack/react-query';
import { clamp } from 'es-toolkit';

import { ROUND_LENGTH_MS } from '@/core/games/balance';
import type { BalanceRound } from '@/core/model/games';
import { SECOND } from '@/core/time/durations';
import { useIsOnline } from '@/domains/app/connection';
import { useServices } from '@/domains/app/services';
import { useNow } from '@/domains/app/useNow';
import { call } from '@/services/firebase/requests';

const RETRY_DELAY_MS = 3 * SECOND;

/**
 * The time left in an open round. It asks the server, as the phone's clock can be wrong, and asks
 * again when that time is up, which closes the round.
 */
export function useRoundClock({ id: roundId, matchId, closesAt }: BalanceRound): number {
  const { firebase, now } = useServices();
  const { data } = useQuery({
    queryKey: ['roundClock', matchId, roundId],
    async queryFn() {
      const { timeLeft } = await call(firebase, 'checkBalanceRound', { matchId, roundId });
      return { timeLeft, endsAt: now() + timeLeft };
    },
    refetchInterval: ({ state }) =>
      state.data?.timeLeft && !state.error ? state.data.timeLeft : RETRY_DELAY_MS,
    enabled: useIsOnline(),
  });

  return clamp((data?.endsAt ?? closesAt) - useNow(SECOND), 0, ROUND_LENGTH_MS);
}
