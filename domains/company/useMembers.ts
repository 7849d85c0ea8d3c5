import { useInfiniteQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useDebounce } from 'use-debounce';

import type { ListedStatus } from '@/core/company/directory';
import { useServices } from '@/domains/app/services';
import { call } from '@/services/firebase/requests';

import { useRefreshingCall } from './useRefreshingCall';

const TYPING_PAUSE_MS = 300;

/** The company's members by name, a page at a time. The phone doesn't keep them. */
export function useMembers(status: ListedStatus, typed: string) {
  const { firebase } = useServices();
  const [query] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const list = useInfiniteQuery({
    queryKey: ['listMembers', { status, query }],
    queryFn: ({ pageParam: after }) => call(firebase, 'listMembers', { status, query, after }),
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
    // Coming back to a kept list would read all of its pages again.
    gcTime: 0,
  });
  const members = list.data?.pages.flatMap((page) => page.members);

  return {
    data: members && uniqBy(members, ({ id }) => id),
    query,
    hasFailed: list.isError && !list.isFetching,
    retry: () => void (list.isFetchNextPageError ? list.fetchNextPage() : list.refetch()),
    hasMore: list.hasNextPage,
    loadMore: () => {
      if (list.hasNextPage) void list.fetchNextPage({ cancelRefetch: false });
    },
  };
}

export function useMembershipChange(name: 'removeMember' | 'restoreMember', onDone: () => void) {
  return useRefreshingCall(name, ['listMembers', 'countMembers'], { onDone });
}
