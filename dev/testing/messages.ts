import { randomUUID } from 'node:crypto';

import { FieldValue, Timestamp, type Firestore } from 'firebase-admin/firestore';

import type { Match } from '@/core/model/match';
import { textMessageId, type MessageOf } from '@/core/model/message';
import type { User } from '@/core/model/user';
import { messagesIn } from '@/functions/src/chat/messages';

import { MONDAY_MORNING } from './fixtures';
import { storeAll } from './records';

export function aText(fields: Partial<MessageOf<'text'>> = {}): MessageOf<'text'> {
  const { id = textMessageId(randomUUID()) } = fields;
  return {
    id,
    clientId: id,
    matchId: 'match',
    senderId: 'kim',
    type: 'text',
    body: 'Hello',
    payload: null,
    sentAt: MONDAY_MORNING,
    ...fields,
  };
}

/** Stores a text as a phone does, with the server's time. */
export async function sendText(db: Firestore, matchId: string, senderId: string, body = 'Hello') {
  const text = { ...aText({ matchId, senderId, body }), sentAt: FieldValue.serverTimestamp() };
  await messagesIn(db, matchId).doc(text.id).set(text);
}

/** Puts a conversation straight into a chat, as sent just now, a microsecond a line. */
export function addTexts(db: Firestore, match: Match, lines: [User, string][]): Promise<void> {
  const { seconds, nanoseconds } = Timestamp.now();
  const texts = lines.map(([sender, body], index) => {
    const nanos = nanoseconds + index * 1000;
    const sentAt = new Timestamp(seconds + Math.floor(nanos / 1e9), nanos % 1e9);
    return { ...aText({ matchId: match.id, senderId: sender.id, body }), sentAt };
  });
  return storeAll(messagesIn(db, match.id), texts);
}
