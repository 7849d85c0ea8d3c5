import { useServices } from '@/domains/app/services';
import { useAction } from '@/domains/feedback/useAction';
import { endSession } from '@/services/repositories/auth';

import { useAccount } from './account';

/** Signs out and clears the phone of the account. It works offline too. */
export function useSignOut() {
  const { firebase } = useServices();
  const { storage } = useAccount();

  return useAction(async () => {
    await storage.erase();
    await endSession(firebase);
  });
}
