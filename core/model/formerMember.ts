import type { Instant } from '@/core/time/types';

import type { User } from './user';

type Restrictions = Pick<User, 'status' | 'removedAt' | 'cancellations' | 'bannedUntil'>;

/** What outlasts a deleted account, so that deleting it and signing in again lifts no restriction. */
export type FormerMember = {
  id: string;
  /** The keyed hash of the address. */
  addressKey: string;
  standing: Restrictions;
  /** The account that the same address has opened since. */
  successorId: string | null;
  reviewAt: Instant;
};
