import type { CallInput, CallName } from '@/core/calls';
import type { User } from '@/core/model/user';
import { handlers } from '@/functions/src/features';
import type { Backend } from '@/functions/src/platform/backend';

/** Runs the real handlers in this process, as the given member or signed out. */
export function callsTo(backend: Backend) {
  return <Name extends CallName>(
    caller: Pick<User, 'id'> | null,
    name: Name,
    data: CallInput<Name>,
  ) => handlers[name](backend, { userId: caller?.id, data });
}
