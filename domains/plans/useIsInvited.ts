import { useServices } from '@/domains/app/services';
import { useLive } from '@/domains/live/useLive';
import { useAccount } from '@/domains/session/account';
import { calendarEntryFeed } from '@/services/repositories/calendarEntries';

/** Whether the member got this plan as an invitation, so that adding it would make a second event. */
export function useIsInvited(matchId: string): boolean {
  const { data } = useLive(calendarEntryFeed(useServices().firebase, useAccount().userId, matchId));
  return Boolean(data?.[0]?.plan);
}
