import {
  FieldValue,
  type Firestore,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import type { NewMessage } from '@/core/matches/lifecycle/effects';
import type { Message } from '@/core/model/message';
import { collection } from '@/functions/src/platform/collections';

export type StoredMessage = Message<Timestamp>;

export function messagesIn(db: Firestore, matchId: string) {
  return collection<StoredMessage>(`matches/${matchId}/messages`)(db);
}

/** Adds a message of any type but text, which members write themselves. */
export function addMessage(tx: Transaction, db: Firestore, message: NewMessage): void {
  const messages = messagesIn(db, message.matchId);
  const { id = messages.doc().id } = message;
  tx.create(messages.doc(id), {
    ...message,
    id,
    clientId: id,
    sentAt: FieldValue.serverTimestamp(),
  });
}
