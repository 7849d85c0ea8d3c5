import { useServices } from '@/domains/app/services';
import { useLive } from '@/domains/live/useLive';
import { ladderResultFeed } from '@/services/repositories/games';

export function useLadderResult(matchId: string, resultId: string) {
  return useLive(ladderResultFeed(useServices().firebase, matchId, resultId));
}
