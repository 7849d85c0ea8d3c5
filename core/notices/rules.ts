import { isUpcoming, type Match } from '@/core/model/match';
import type { PushPayload } from '@/core/model/push';
import type { NotificationToggles, User } from '@/core/model/user';
import { DAY } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

export type MatchPayload = Extract<PushPayload, { matchId: string }>;

type MatchEvent = MatchPayload['type'];

const TOGGLES: Record<MatchEvent, keyof NotificationToggles> = {
  matched: 'matches',
  message: 'messages',
  confirmed: 'plans',
  cancelled: 'plans',
  rate: 'ratings',
};

export function wantsNotice(user: User, event: MatchEvent): boolean {
  return user.status === 'active' && user.notifications[TOGGLES[event]];
}

/** A notice can arrive late, so it is checked against the match as it is now. */
export function isStillRelevant(event: MatchEvent, match: Match, now: Instant): boolean {
  switch (event) {
    case 'matched':
    case 'confirmed':
      return isUpcoming(match, now);
    case 'cancelled':
      return now < match.window.endsAt;
    case 'rate':
      return now < match.meetsAt + DAY;
    case 'message':
      return true;
  }
}
