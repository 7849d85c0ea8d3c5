import type { MissedMeal } from '@/core/model/rating';
import { useServices } from '@/domains/app/services';
import { useLive } from '@/domains/live/useLive';
import { useAccount } from '@/domains/session/account';
import { missedMealsFeed } from '@/services/repositories/ratings';

/** The latest meals of which the member has said "We didn’t meet". Offline there may be none saved. */
export function useMissedMeals(): MissedMeal[] | undefined {
  const { firebase, now } = useServices();
  const { data, hasFailed } = useLive(missedMealsFeed(firebase, useAccount().userId, now()));
  return data ?? (hasFailed ? [] : undefined);
}
