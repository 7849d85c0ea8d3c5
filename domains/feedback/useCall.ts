import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import type { CallInput, CallName, CallOutput } from '@/core/calls';
import type { Remote } from '@/core/remote';
import { useServices } from '@/domains/app/services';
import { call } from '@/services/firebase/requests';

import { useAction, type ActionOptions } from './useAction';

/** A call that changes something, as an action. */
export function useCall<Name extends CallName>(
  name: Name,
  options?: ActionOptions<CallInput<Name>, CallOutput<Name>>,
) {
  const { firebase } = useServices();
  return useAction((input: CallInput<Name>) => call(firebase, name, input), options);
}

/**
 * The answer of a call that only reads, asked again whenever the input changes. The last answer
 * stays until the next one comes, and a null input asks nothing.
 */
export function useAnswer<Name extends CallName>(
  name: Name,
  input: CallInput<Name> | null,
): Remote<CallOutput<Name>> & { isAsking: boolean } {
  const { firebase } = useServices();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: [name, input],
    queryFn: input === null ? skipToken : () => call(firebase, name, input),
    placeholderData: keepPreviousData,
  });
  return { data, hasFailed: isError, isAsking: isFetching, retry: () => void refetch() };
}
