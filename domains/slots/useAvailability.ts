import type { Away } from '@/core/slots/away';
import { banEndsAt } from '@/core/slots/ban';
import { describeBan } from '@/core/slots/wording';
import { useNow } from '@/domains/app/useNow';
import { useMember } from '@/domains/session/member';

import { useLocalClock } from './useLocalClock';

/** Says until when the member can't post, if they can't. */
export function useBanNotice(): string | null {
  const now = useNow();
  const endsAt = banEndsAt(useMember(), now);
  const { date } = useLocalClock(endsAt ?? now);
  return endsAt === null ? null : describeBan(date);
}

/** The member's days away, unless those are over. */
export function useAway(): Away | null {
  const { away } = useMember();
  const { date: today } = useLocalClock(useNow());
  return away && today <= away.to ? away : null;
}
