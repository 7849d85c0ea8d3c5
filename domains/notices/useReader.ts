import { useCallback } from 'react';

import { useIs24Hour } from '@/constants/clock';
import type { Reader } from '@/core/matches/wording';
import { useServices } from '@/domains/app/services';
import { useAccount } from '@/domains/session/account';

/** The member as the reader of a notification, at the moment of the call. */
export function useReader(): () => Reader {
  const { now } = useServices();
  const { userId } = useAccount();
  const is24Hour = useIs24Hour();
  return useCallback(() => ({ userId, is24Hour, now: now() }), [is24Hour, now, userId]);
}
