import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { useDebounce } from 'use-debounce';

import type { CallInput } from '@/core/calls';
import { useServices } from '@/domains/app/services';
import { useAction } from '@/domains/feedback/useAction';
import { useAnswer } from '@/domains/feedback/useCall';
import { call } from '@/services/firebase/requests';

export type ListedStatus = CallInput<'listMembers'>['status'];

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
  const total = useAnswer('countMembers', {});
  const members = list.data?.pages.flatMap((page) => page.members);

  return {
    data: members && uniqBy(members, ({ id }) => id),
    count: total.data?.count,
    query,
    hasFailed: list.isError && !list.isFetching,
    retry: () => {
      total.retry();
      void (list.isFetchNextPageError ? list.fetchNextPage() : list.refetch());
    },
    hasMore: list.hasNextPage,
    loadMore: () => {
      if (list.hasNextPage) void list.fetchNextPage({ cancelRefetch: false });
    },
  };
}

/** Removes or restores a member, and is done once the list and the counts show it. */
export function useMembershipChange(name: 'removeMember' | 'restoreMember', onDone: () => void) {
  const { firebase } = useServices();
  const queries = useQueryClient();

  return useAction(
    async (userId: string) => {
      await call(firebase, name, { userId });
      await Promise.all([
        queries.invalidateQueries({ queryKey: ['listMembers'] }),
        queries.invalidateQueries({ queryKey: ['countMembers'] }),
      ]);
    },
    { onDone },
  );
}
