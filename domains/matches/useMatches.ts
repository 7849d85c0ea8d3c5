import type { Match } from '@/core/model/match';
import type { Remote } from '@/core/remote';
import { useServices } from '@/domains/app/services';
import { useLive } from '@/domains/live/useLive';
import { usePages } from '@/domains/live/usePages';
import { useAccount } from '@/domains/session/account';
import { matchFeed, matchPages } from '@/services/repositories/matches';

/** The member's latest matches, which include every upcoming one. */
export function useMatches(): Remote<Match[]> {
  const page = useLive(matchPages(useServices().firebase, useAccount().userId).latest);
  return { ...page, data: page.data?.items };
}

export function useMatchHistory() {
  return usePages(matchPages(useServices().firebase, useAccount().userId));
}

/** The list's copy comes first: it is there at once, and offline it is the newer of the two. */
export function useMatch(matchId: string): Remote<Match | null> {
  const listed = useMatches().data?.find(({ id }) => id === matchId);
  const match = useLive(matchFeed(useServices().firebase, matchId));
  return { ...match, data: listed ?? match.data };
}
