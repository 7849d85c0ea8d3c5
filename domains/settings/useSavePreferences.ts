import { useServices } from '@/domains/app/services';
import { useAction } from '@/domains/feedback/useAction';
import { useAccount } from '@/domains/session/account';
import { savePreferences } from '@/services/repositories/users';

type Change = Parameters<typeof savePreferences>[2];

/** A change shows in `useMember()` only once the server has it. */
export function useSavePreferences(onSaved?: () => void) {
  const { firebase } = useServices();
  const { userId } = useAccount();
  return useAction((change: Change) => savePreferences(firebase, userId, change), {
    onDone: onSaved,
  });
}
