import { hasProfile, hasLocation, type User } from '@/core/model/user';

export type Flow = 'signIn' | 'loading' | 'lockedOut' | 'profileSetup' | 'locationSetup' | 'main';

/** `user` is undefined until it has loaded, and null when it has been deleted. */
export type Session = { isSignedIn: false } | { isSignedIn: true; user: User | null | undefined };

/** Decides which screens a session may see. */
export function flowOf(session: Session): Flow {
  if (!session.isSignedIn) return 'signIn';
  const { user } = session;
  if (user === undefined) return 'loading';
  if (user?.status !== 'active') return 'lockedOut';
  if (!hasProfile(user)) return 'profileSetup';
  return hasLocation(user) ? 'main' : 'locationSetup';
}
