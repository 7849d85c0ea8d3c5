import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import type { Firebase } from '@/services/firebase/connection';
import { request } from '@/services/firebase/requests';

export function watchSignedInId({ auth }: Firebase, listener: (userId: string | null) => void) {
  return onAuthStateChanged(auth, (user) => listener(user?.uid ?? null));
}

export async function startSession({ auth }: Firebase, token: string): Promise<void> {
  await request(auth, () => signInWithCustomToken(auth, token));
}

export function endSession({ auth }: Firebase): Promise<void> {
  return signOut(auth);
}
