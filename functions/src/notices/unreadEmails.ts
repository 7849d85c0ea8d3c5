import { groupBy, sortBy, uniq } from 'es-toolkit';

import { openProposals } from '@/core/matches/proposalProgress';
import type { Match } from '@/core/model/match';
import { readMarkId, type Message } from '@/core/model/message';
import { MINUTE } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';
import type { StoredMessage } from '@/functions/src/chat/messages';
import { readMarksIn } from '@/functions/src/chat/readMarks';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { collection, matchesIn } from '@/functions/src/platform/collections';
import { required } from '@/functions/src/platform/documents';
import { forEachPage } from '@/functions/src/platform/paging';
import { writeInBatches } from '@/functions/src/platform/writeInBatches';

import { withoutBlocked } from './audience';
import { emailOnce } from './emails';

/** A message that the sweep looks at again. Members can't read these, as reading is private. */
type UnreadCheck = Pick<Message, 'id' | 'matchId' | 'senderId' | 'type' | 'sentAt'> & {
  dueAt: Instant;
};

const unreadChecksIn = collection<UnreadCheck>('unreadChecks');

const checkRef = ({ db }: Backend, { matchId, id }: Pick<Message, 'id' | 'matchId'>) =>
  unreadChecksIn(db).doc(`${matchId}_${id}`);

const EMAIL_AFTER_MS = 10 * MINUTE;

export async function scheduleUnreadCheck(backend: Backend, message: StoredMessage): Promise<void> {
  const { id, matchId, senderId, type, sentAt } = message;
  const dueAt = backend.now() + EMAIL_AFTER_MS;
  await checkRef(backend, message).set({
    id,
    matchId,
    senderId,
    type,
    sentAt: sentAt.toMillis(),
    dueAt,
  });
}

async function emailIfUnread(
  backend: Backend,
  match: Match,
  userId: string,
  checks: UnreadCheck[],
) {
  // A proposal can be accepted on Home, without opening its chat.
  const toAnswer = openProposals(match, backend.now()).filter(
    ({ acceptedBy }) => !acceptedBy.includes(userId),
  );
  const waiting = checks
    .filter(({ senderId }) => senderId !== userId)
    .filter((check) => check.type === 'text' || toAnswer.some(({ id }) => id === check.id));
  if (waiting.length === 0) return;

  const mark = await readMarksIn(backend.db).doc(readMarkId(userId, match.id)).get();
  const readUpTo = mark.data()?.readUpTo ?? 0;
  const unread = sortBy(waiting, ['sentAt']).filter(({ sentAt }) => sentAt > readUpTo);
  const [senderId] = await withoutBlocked(
    backend.db,
    userId,
    uniq(unread.map((check) => check.senderId)),
  );
  if (!senderId) return;

  // The id changes only when the member reads on, so until then this is the chat's one email.
  const emailId = `${userId}_${match.id}_unread_${readUpTo}`;
  await emailOnce(backend, emailId, { userId, event: 'message', senderId, matchIds: [match.id] });
}

function runChecks(backend: Backend, due: UnreadCheck[]): Promise<void> {
  const { db } = backend;
  const byMatch = Object.entries(groupBy(due, ({ matchId }) => matchId));

  return attemptEach(byMatch, async ([matchId, checks]) => {
    const match = required(await matchesIn(db).doc(matchId).get());
    await attemptEach(match.memberIds, (userId) => emailIfUnread(backend, match, userId, checks));
    await writeInBatches(db, checks, (batch, check) => batch.delete(checkRef(backend, check)));
  });
}

export function emailUnreadChats(backend: Backend, deadline: Instant): Promise<void> {
  const query = unreadChecksIn(backend.db).where('dueAt', '<=', backend.now());
  return forEachPage(backend, { query, deadline }, (due) => runChecks(backend, due));
}
