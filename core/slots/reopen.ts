import { DELETED, type Slot } from '@/core/model/slot';
import { hasSpot, type User } from '@/core/model/user';
import type { Instant } from '@/core/time/types';

import { placement } from './placement';

/** A slot whose match somebody else has cancelled: open again, where its owner is by now. */
export function reopened(slot: Slot, owner: User | undefined, now: Instant): Slot {
  if (owner?.status !== 'active' || !hasSpot(owner)) return { ...slot, ...DELETED };
  const unmatched = { ...slot, ...placement(slot, owner), matchId: null };
  return now < unmatched.endsAt
    ? { ...unmatched, state: 'open', dueAt: now }
    : { ...unmatched, state: 'expired' };
}
