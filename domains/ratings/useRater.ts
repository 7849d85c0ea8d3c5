import type { Rater } from '@/core/ratings/rules';
import { useBlockedIds } from '@/domains/safety/useBlockedIds';
import { useAccount } from '@/domains/session/account';

export function useRater(): Rater {
  return { userId: useAccount().userId, blockedIds: useBlockedIds() };
}
