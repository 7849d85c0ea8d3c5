import { useEffect, useMemo, useState } from 'react';

import { reportError } from '@/domains/diagnostics/reportError';
import type { Firebase } from '@/services/firebase/connection';
import { watchSignedInId } from '@/services/repositories/auth';
import { openAccountStorage } from '@/storage/accountStorage';
import { lastSignedInId } from '@/storage/phoneStorage';

import type { Account } from './account';

/** Follows who is signed in: null for nobody, and undefined until that is known. */
export function useSignedInAccount(firebase: Firebase): Account | null | undefined {
  const [userId, setUserId] = useState<string | null>();

  useEffect(() => {
    lastSignedInId
      .read()
      .then((lastId) => setUserId((knownId) => (knownId === undefined ? lastId : knownId)))
      .catch(reportError);

    return watchSignedInId(firebase, (id) => {
      setUserId(id);
      lastSignedInId.write(id).catch(reportError);
    });
  }, [firebase]);

  return useMemo(
    () => (typeof userId === 'string' ? { userId, storage: openAccountStorage(userId) } : userId),
    [userId],
  );
}
