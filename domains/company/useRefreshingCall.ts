import { useQueryClient } from '@tanstack/react-query';

import type { CallInput, CallName } from '@/core/calls';
import { useServices } from '@/domains/app/services';
import { useAction, type ActionOptions } from '@/domains/feedback/useAction';
import { call } from '@/services/firebase/requests';

/** A call that is done only once the answers of the calls in `changes` show what it did. */
export function useRefreshingCall<Name extends CallName>(
  name: Name,
  changes: CallName[],
  options?: ActionOptions<CallInput<Name>, void>,
) {
  const { firebase } = useServices();
  const queries = useQueryClient();

  return useAction(async (input: CallInput<Name>) => {
    await call(firebase, name, input);
    await Promise.all(changes.map((answer) => queries.invalidateQueries({ queryKey: [answer] })));
  }, options);
}
