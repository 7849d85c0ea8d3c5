import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';

import type { User } from '@/core/model/user';
import { useServices } from '@/domains/app/services';
import { useLive } from '@/domains/live/useLive';
import { userFeed } from '@/services/repositories/users';

import { useAccount } from './account';

export const MemberContext = createContext<User | null>(null);

/** The signed-in member, live. Screens that use it are mounted only once there is one. */
export function useMember(): User {
  const member = use(MemberContext);
  invariant(member, 'The member has not loaded.');
  return member;
}

/** The account's user document, or null once it is deleted. */
export function useStoredUser() {
  return useLive(userFeed(useServices().firebase, useAccount().userId));
}
