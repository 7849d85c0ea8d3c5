import type { Announcement } from './announcements';
import { updateMatch, type Effect } from './effects';

/** For a match whose meal is over. Its slots stay matched. */
export function finish(matchId: string): { effects: Effect[]; announcement: Announcement } {
  return {
    effects: [updateMatch(matchId, { state: 'done', endReason: 'finished' })],
    announcement: { payload: { id: `${matchId}_rate`, type: 'rate', matchId } },
  };
}
