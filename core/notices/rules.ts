import { isTimeToArrive } from '@/core/matches/arrival';
import { isUpcoming, stateAt, type Arrival, type Match } from '@/core/model/match';
import type { PushPayload } from '@/core/model/push';
import type { NotificationToggles, User } from '@/core/model/user';
import { DAY } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';

export type MatchPayload = Extract<PushPayload, { matchId: string }>;

/** An arrival and an unanswered match have an email of their own, but no notice in the app. */
export type MatchEvent = MatchPayload['type'] | Arrival | 'unanswered';

const TOGGLES: Record<MatchEvent, keyof NotificationToggles> = {
  matched: 'matches',
  unanswered: 'reminders',
  message: 'messages',
  confirmed: 'plans',
  cancelled: 'plans',
  here: 'plans',
  late: 'plans',
  rate: 'ratings',
};

export function wantsNotice(user: User, event: MatchEvent): boolean {
  return user.status === 'active' && user.notifications[TOGGLES[event]];
}

/** A notice can arrive late, so it is checked against the match as it is now. */
export function isStillRelevant(event: MatchEvent, match: Match, now: Instant): boolean {
  switch (event) {
    case 'matched':
    case 'unanswered':
      return isUpcoming(match, now);
    case 'confirmed':
      return stateAt(match, now) === 'confirmed';
    case 'cancelled':
      return now < match.window.endsAt;
    case 'here':
    case 'late':
      return isTimeToArrive(match, now);
    case 'rate':
      return now < match.meetsAt + DAY;
    case 'message':
      return match.state !== 'cancelled';
  }
}
