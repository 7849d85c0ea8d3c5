import { intersection } from 'es-toolkit';

import type { Match } from '@/core/model/match';
import type { Instant } from '@/core/time/types';

import { updateMatch, type Effect } from './effects';

/** Whether no two of the members share an earlier match in `history`, which has no cancelled ones. */
export function isFirstMeeting(memberIds: string[], startsAt: Instant, history: Match[]): boolean {
  return !history.some(
    (other) =>
      other.window.startsAt < startsAt && intersection(other.memberIds, memberIds).length > 1,
  );
}

/** Booking or cancelling a match can change which of its members' matches is their first. */
export function correctFirstMeetings(matches: Match[], history: Match[]): Effect[] {
  return matches.flatMap(({ id, memberIds, window, reason }) => {
    const firstMeeting = isFirstMeeting(memberIds, window.startsAt, history);
    if (firstMeeting === reason.firstMeeting) return [];
    return updateMatch(id, { reason: { ...reason, firstMeeting } });
  });
}
