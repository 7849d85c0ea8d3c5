import { readDraft } from '@/core/chat/draft';
import { isUpcoming } from '@/core/model/match';
import { Refusal } from '@/core/refusal';
import { memberCall } from '@/functions/src/platform/calls';

import { leaveMatches } from './leaveMatches';
import { readOwnMatch } from './readOwnMatch';

export const cancelMatch = memberCall('cancelMatch', (backend, { id: userId }, { matchId, note }) =>
  backend.db.runTransaction(async (tx) => {
    const match = await readOwnMatch(tx, backend.db, { matchId, userId });
    if (match.state === 'cancelled') return;
    if (!isUpcoming(match, backend.now())) {
      throw new Refusal('failed-precondition', 'The time of this match has passed.');
    }
    await leaveMatches(tx, backend, {
      leaverId: userId,
      reason: 'cancelled',
      matches: [match],
      note: readDraft(note).body,
    });
  }),
);
