import { useServices } from '@/domains/app/services';
import { useAction } from '@/domains/feedback/useAction';
import { endSession } from '@/services/repositories/auth';

/** Ends the session, which also clears the phone of the account. It works offline too. */
export function useSignOut() {
  const { firebase } = useServices();
  return useAction(() => endSession(firebase));
}
