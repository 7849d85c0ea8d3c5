import { useEffect, useState } from 'react';

import { reportError } from '@/domains/diagnostics/reportError';
import type { Firebase } from '@/services/firebase/connection';
import { watchSignedInId } from '@/services/repositories/auth';
import { openAccountStorage } from '@/storage/accountStorage';
import { lastSignedInId } from '@/storage/phoneStorage';

import type { Account } from './account';

function accountOf(userId: string | null | undefined): Account | null {
  return userId ? { userId, storage: openAccountStorage(userId) } : null;
}

/** However a session ends, also by a deletion on another phone, it leaves nothing on this one. */
async function switchAccount(previous: Account | null, userId: string | null) {
  if (previous?.userId === userId) return previous;
  await previous?.storage.erase().catch(reportError);
  await lastSignedInId.write(userId).catch(reportError);
  return accountOf(userId);
}

/** Follows who is signed in: null for nobody, and undefined until that is known. */
export function useSignedInAccount(firebase: Firebase): Account | null | undefined {
  const [account, setAccount] = useState<Account | null>();

  useEffect(() => {
    let current = lastSignedInId.read().then(accountOf, (error: unknown) => {
      reportError(error);
      return null;
    });
    void current.then(setAccount);

    return watchSignedInId(firebase, (userId) => {
      current = current.then((previous) => switchAccount(previous, userId));
      void current.then(setAccount);
    });
  }, [firebase]);

  return account;
}
