import { afterAnswering, silenceDeadline, silentIdsOf } from '@/core/matches/silence';
import { Refusal } from '@/core/refusal';
import { messagesIn } from '@/functions/src/chat/messages';
import { memberCall } from '@/functions/src/platform/calls';
import { readQueries } from '@/functions/src/platform/queries';

import { leaveMatches } from './leaveMatches';
import { readOwnMatch } from './readOwnMatch';

export const findSomeoneElse = memberCall(
  'findSomeoneElse',
  (backend, { id: userId }, { matchId }) =>
    backend.db.runTransaction(async (tx) => {
      const { db } = backend;
      const now = backend.now();
      const stored = await readOwnMatch(tx, db, { matchId, userId });
      if (stored.state === 'cancelled') return;

      // A message reaches the match through a trigger, which may not have run yet.
      const anyFrom = (id: string) => messagesIn(db, matchId).where('senderId', '==', id).limit(1);
      const justSent = await readQueries(silentIdsOf(stored).map(anyFrom), tx);
      const match = justSent.reduce(
        (before, { senderId }) => afterAnswering(before, senderId, now),
        stored,
      );

      if (silentIdsOf(match).length === 0) {
        throw new Refusal('failed-precondition', 'Everyone has answered now.');
      }
      const deadline = silenceDeadline(match, userId, now);
      if (deadline === null || now < deadline) {
        throw new Refusal(
          'failed-precondition',
          'This works from the time that the chat shows until the meal begins.',
        );
      }
      await leaveMatches(tx, backend, { leaverId: userId, reason: 'unanswered', matches: [match] });
    }),
);
