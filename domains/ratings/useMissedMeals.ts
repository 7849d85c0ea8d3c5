import type { MissedMeal } from '@/core/model/rating';
import { useServices } from '@/domains/app/services';
import { useLive } from '@/domains/live/useLive';
import { useAccount } from '@/domains/session/account';
import { missedMealsFeed } from '@/services/repositories/ratings';

const MISSED_MEALS_READ = 30;

/** The latest meals of which the member has said "We didn’t meet". */
export function useMissedMeals(): MissedMeal[] | undefined {
  return useLive(missedMealsFeed(useServices().firebase, useAccount().userId, MISSED_MEALS_READ))
    .data;
}
