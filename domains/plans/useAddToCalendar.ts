import type { Match } from '@/core/model/match';
import { calendarEventOf } from '@/core/matches/calendarEvent';
import { useServices } from '@/domains/app/services';
import { useAction } from '@/domains/feedback/useAction';
import { useAccount } from '@/domains/session/account';

export function useAddToCalendar(match: Match) {
  const { addToCalendar } = useServices();
  const { userId } = useAccount();
  return useAction(() => addToCalendar(calendarEventOf(match, userId)));
}
