import { isEqual } from 'es-toolkit';

import type { Match } from '@/core/model/match';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn } from '@/functions/src/platform/collections';

import { messagesIn, type StoredMessage } from './messages';

/** More than a row of the Matches list can show. */
const PREVIEW_LENGTH = 120;

function summaryOf({ id, senderId, body, sentAt }: StoredMessage): Match['lastMessage'] {
  const preview = Array.from(body).slice(0, PREVIEW_LENGTH).join('');
  return { id, senderId, body: preview, sentAt: sentAt.toMillis() };
}

/** Copies a chat's newest message to its match, so that the Matches list reads no chat. */
export function keepLastMessage({ db }: Backend, matchId: string): Promise<void> {
  const matchRef = matchesIn(db).doc(matchId);
  const newestFirst = messagesIn(db, matchId).orderBy('sentAt', 'desc');

  return db.runTransaction(async (tx) => {
    const match = (await tx.get(matchRef)).data();
    // Read outside the transaction, which would otherwise hold up the members' next messages.
    const [newest] = (await newestFirst.limit(1).get()).docs;
    const lastMessage = newest ? summaryOf(newest.data()) : null;
    if (!match || isEqual(match.lastMessage, lastMessage)) return;

    // Read again inside the transaction, so that a message that was just erased is not copied.
    const isErased = newest && !(await tx.get(newest.ref)).exists;
    if (!isErased) tx.update(matchRef, { lastMessage });
  });
}
