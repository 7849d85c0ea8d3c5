import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { HOUR } from '@/core/time/durations';
import { messagesIn, type StoredMessage } from '@/functions/src/chat/messages';

export const MAX_TEXT_NOTICES_AN_HOUR = 30;

/** Whether its sender had already sent that many messages to the chat in the hour before. */
export async function isPartOfFlood(db: Firestore, message: StoredMessage): Promise<boolean> {
  const { type, matchId, senderId, sentAt } = message;
  if (type !== 'text') return false;
  const earlier = messagesIn(db, matchId)
    .where('senderId', '==', senderId)
    .where('sentAt', '>', Timestamp.fromMillis(sentAt.toMillis() - HOUR))
    .where('sentAt', '<', sentAt)
    .limit(MAX_TEXT_NOTICES_AN_HOUR);
  return (await earlier.count().get()).data().count === MAX_TEXT_NOTICES_AN_HOUR;
}
