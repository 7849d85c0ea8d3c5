import {
  FieldValue,
  type Firestore,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import type { Message, MessageContent } from '@/core/model/message';
import { collection } from '@/functions/src/platform/collections';

export type StoredMessage = Message<Timestamp>;

export function messagesIn(db: Firestore, matchId: string) {
  return collection<StoredMessage>(`matches/${matchId}/messages`)(db);
}

/** Adds a message of any type but text, which members write themselves. */
export function postMessage(
  tx: Transaction,
  db: Firestore,
  message: MessageContent & Pick<Message, 'id' | 'matchId' | 'senderId'>,
): void {
  tx.create(messagesIn(db, message.matchId).doc(message.id), {
    ...message,
    clientId: message.id,
    sentAt: FieldValue.serverTimestamp(),
  });
}
