import { QueryClient, type Query } from '@tanstack/react-query';

// A request is made once and at once, also offline, so that its failure shows.
const ONE_TRY = { networkMode: 'always', retry: false } as const;

const hasFailed = ({ state }: Query) => state.status === 'error';

export function createQueryClient(): QueryClient {
  const queries = { ...ONE_TRY, refetchOnReconnect: hasFailed, refetchOnWindowFocus: hasFailed };
  return new QueryClient({ defaultOptions: { queries, mutations: ONE_TRY } });
}
