import { unionBy } from 'es-toolkit';

import type { Match } from '@/core/model/match';
import type { Remote } from '@/core/remote';
import { useServices } from '@/domains/app/services';
import { useLive } from '@/domains/live/useLive';
import { usePages } from '@/domains/live/usePages';
import { useAccount } from '@/domains/session/account';
import { matchFeed, matchPages } from '@/services/repositories/matches';

function useMatchPages() {
  const { firebase, now } = useServices();
  return matchPages(firebase, useAccount().userId, now());
}

/** The member's matches of the last week, and every upcoming one. */
export function useMatches(): Remote<Match[]> {
  const page = useLive(useMatchPages().recent);
  return { ...page, data: page.data?.items };
}

export function useMatchHistory() {
  const recent = useMatches();
  const { data: older, ...olderPages } = usePages(useMatchPages().older);
  const all = unionBy(recent.data ?? [], older ?? [], ({ id }) => id);
  // An empty list is shown only once both parts are known to be empty.
  const isLoaded = recent.data && (older !== undefined || all.length > 0);
  return {
    ...(recent.data ? olderPages : recent),
    older: olderPages.older,
    data: isLoaded ? all : undefined,
  };
}

/** The list's copy comes first: it is there at once, and offline it is the newer of the two. */
export function useMatch(matchId: string): Remote<Match | null> {
  const listed = useMatches().data?.find(({ id }) => id === matchId);
  const match = useLive(matchFeed(useServices().firebase, matchId));
  return { ...match, data: listed ?? match.data };
}
