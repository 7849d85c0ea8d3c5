import { useCalendars } from 'expo-localization';
import { useCallback } from 'react';

import type { Reader } from '@/core/plans/wording';
import { useServices } from '@/domains/app/services';
import { useAccount } from '@/domains/session/account';

/** The member as the reader of a notification, at the moment of the call. */
export function useReader(): () => Reader {
  const { now } = useServices();
  const { userId } = useAccount();
  const is24Hour = useCalendars()[0].uses24hourClock ?? true;
  return useCallback(() => ({ userId, is24Hour, now: now() }), [is24Hour, now, userId]);
}
