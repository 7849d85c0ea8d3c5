import { FirebaseAuthError } from 'firebase-admin/auth';

import type { Backend } from '@/functions/src/platform/backend';

/** Auth has no user for somebody who never used their token, or who has been deleted already. */
function throwUnlessGone(error: unknown): void {
  if (!(error instanceof FirebaseAuthError && error.hasCode('user-not-found'))) throw error;
}

/** Each of their phones is signed out when its token runs out, which takes an hour at most. */
export function endSessions({ auth }: Backend, userId: string): Promise<void> {
  return auth.revokeRefreshTokens(userId).catch(throwUnlessGone);
}

export function deleteAuthUser({ auth }: Backend, userId: string): Promise<void> {
  return auth.deleteUser(userId).catch(throwUnlessGone);
}
