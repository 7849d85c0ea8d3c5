import { useIs24Hour } from '@/constants/clock';
import type { Absence } from '@/core/model/user';
import { comingAbsences } from '@/core/slots/away';
import { banEndsAt } from '@/core/slots/ban';
import { describeBan } from '@/core/slots/wording';
import { useNow } from '@/domains/app/useNow';
import { useMember } from '@/domains/session/member';

import { useLocalClock } from './useLocalClock';

/** Says until when the member can't post, if they can't. */
export function useBanNotice(): string | null {
  const now = useNow();
  const endsAt = banEndsAt(useMember(), now);
  const end = useLocalClock(endsAt ?? now);
  const is24Hour = useIs24Hour();
  return endsAt === null ? null : describeBan(end, is24Hour);
}

export function useAbsences(): Absence[] {
  return comingAbsences(useMember().absences, useLocalClock(useNow()).date);
}
