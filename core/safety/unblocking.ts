import type { User } from '@/core/model/user';
import { BAN, recentCancellations } from '@/core/slots/ban';
import { countOf } from '@/core/text/countOf';
import type { Instant } from '@/core/time/types';

/** What it means for the blocker to lift a block that has lately ended this many matches. */
export function warnOfUnblocking(blocker: User, endedCount: number, now: Instant) {
  if (endedCount === 0) return undefined;
  const total = recentCancellations(blocker, now).length + endedCount;
  const startsBan = total >= BAN.cancellations;
  const cost = `This block ended ${countOf(endedCount, 'match', 'matches')}, which will count as ${countOf(endedCount, 'cancellation')}.`;
  const ban = startsBan
    ? `That makes ${total} in ${BAN.withinDays} days, so you won’t be able to post slots for ${BAN.lastsDays} days.`
    : `After ${BAN.cancellations} in ${BAN.withinDays} days, you can’t post slots for ${BAN.lastsDays} days.`;
  return { startsBan, message: `${cost} ${ban}` };
}
