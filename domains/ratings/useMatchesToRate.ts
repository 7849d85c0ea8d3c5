import type { Match } from '@/core/model/match';
import { matchesToRate } from '@/core/ratings/rules';
import { useServices } from '@/domains/app/services';
import { useNow } from '@/domains/app/useNow';
import { useLive } from '@/domains/live/useLive';
import { useMatches } from '@/domains/matches/useMatches';
import { useAccount } from '@/domains/session/account';
import { latestRatingsFeed } from '@/services/repositories/ratings';

import { useDismissedPrompts } from './useDismissedPrompts';
import { useMissedMeals } from './useMissedMeals';
import { useRater } from './useRater';

/** The recent meals that wait for the member's rating, the latest first. */
export function useMatchesToRate(): Match[] {
  const { firebase } = useServices();
  const now = useNow();
  const ratings = useLive(latestRatingsFeed(firebase, useAccount().userId, now)).data;
  const matches = useMatches().data;
  const rater = useRater();
  const missed = useMissedMeals();
  const dismissedIds = useDismissedPrompts().matchIds;
  if (!matches || !ratings || !missed || !dismissedIds) return [];

  return matchesToRate(matches, [...ratings, ...missed], rater, now).filter(
    ({ id }) => !dismissedIds.includes(id),
  );
}
