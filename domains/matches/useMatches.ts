import { useServices } from '@/domains/app/services';
import { useLive } from '@/domains/live/useLive';
import { useAccount } from '@/domains/session/account';
import { matchesFeed, matchFeed } from '@/services/repositories/matches';

/** More than a lunch and two coffees on every weekday that can be booked. */
export const MATCHES_A_PAGE = 50;

export function useMatches(count = MATCHES_A_PAGE) {
  return useLive(matchesFeed(useServices().firebase, useAccount().userId, count));
}

export function useMatch(matchId: string) {
  return useLive(matchFeed(useServices().firebase, matchId));
}
