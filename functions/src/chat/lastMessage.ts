import { isEqual, pick } from 'es-toolkit';

import { afterAnswering } from '@/core/matches/silence';
import type { Match } from '@/core/model/match';
import { SYSTEM_SENDER } from '@/core/model/message';
import type { Instant } from '@/core/time/types';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn } from '@/functions/src/platform/collections';

import { messagesIn, type StoredMessage } from './messages';

/** More than a row of the Matches list can show. */
const PREVIEW_LENGTH = 120;

function summaryOf({ id, senderId, body, sentAt }: StoredMessage): Match['lastMessage'] {
  const preview = Array.from(body).slice(0, PREVIEW_LENGTH).join('');
  return { id, senderId, body: preview, sentAt: sentAt.toMillis() };
}

function afterSending(match: Match, { senderId, sentAt }: StoredMessage, now: Instant): Match {
  const latest = Math.max(sentAt.toMillis(), match.lastSentAt[senderId] ?? 0);
  const after = { ...match, lastSentAt: { ...match.lastSentAt, [senderId]: latest } };
  return senderId === SYSTEM_SENDER ? after : afterAnswering(after, senderId, now);
}

/**
 * Copies a chat's newest message to its match, and notes who sent the `written` one, so that the
 * Matches list reads no chat.
 */
export function keepLastMessage(
  { db, now }: Backend,
  matchId: string,
  written?: StoredMessage,
): Promise<void> {
  const matchRef = matchesIn(db).doc(matchId);
  const newestFirst = messagesIn(db, matchId).orderBy('sentAt', 'desc');

  return db.runTransaction(async (tx) => {
    const match = (await tx.get(matchRef)).data();
    if (!match) return;
    // Read outside the transaction, which would otherwise hold up the members' next messages.
    const [newest] = (await newestFirst.limit(1).get()).docs;
    const found = newest ? summaryOf(newest.data()) : null;
    // Read again inside the transaction, so that a message that was just erased is not copied.
    const isErased =
      newest && !isEqual(match.lastMessage, found) && !(await tx.get(newest.ref)).exists;

    const after = {
      ...(written ? afterSending(match, written, now()) : match),
      lastMessage: isErased ? match.lastMessage : found,
    };
    if (!isEqual(match, after))
      tx.update(matchRef, pick(after, ['lastMessage', 'lastSentAt', 'waitsUntil']));
  });
}
