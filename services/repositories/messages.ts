import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  type DocumentReference,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { Message, NewText } from '@/core/model/message';
import { upgradeMessage } from '@/core/model/upgrade';
import { SECOND } from '@/core/time/durations';
import type { Instant } from '@/core/time/types';
import type { Firebase } from '@/services/firebase/connection';
import { isDenied } from '@/services/firebase/errors';
import { Unreachable } from '@/services/firebase/requests';

import { pagesOf } from './pages';

const MESSAGES_A_PAGE = 40;

function readIfArrived(stored: QueryDocumentSnapshot): Message[] {
  const message = stored.data() as Message<Timestamp | null>;
  // The SDK echoes a write that the server has yet to take. Until then the outbox shows it.
  return message.sentAt ? [{ ...message, sentAt: message.sentAt.toMillis() }] : [];
}

/** Firestore keeps microseconds, and `Timestamp.fromMillis` can come out just short of them. */
function exactTimestamp(instant: Instant): Timestamp {
  const microseconds = Math.round((instant % SECOND) * 1000);
  return new Timestamp(Math.floor(instant / SECOND), microseconds * 1000);
}

export function messagePages({ db }: Pick<Firebase, 'db'>, matchId: string) {
  const messages = collection(db, 'matches', matchId, 'messages');
  return pagesOf<Message>({
    key: messages.path,
    newestFirst: query(messages, orderBy('sentAt', 'desc'), orderBy(documentId(), 'desc')),
    pageSize: MESSAGES_A_PAGE,
    read: (docs) => docs.flatMap(readIfArrived),
    upgrade: upgradeMessage,
    cursorOf: ({ sentAt, id }) => [exactTimestamp(sentAt), id],
  });
}

async function hasArrived(ref: DocumentReference, senderId: string): Promise<boolean> {
  try {
    return (await getDocFromServer(ref)).get('senderId') === senderId;
  } catch (error) {
    if (isDenied(error)) return false;
    throw new Unreachable('Looking for a message failed.', { cause: error });
  }
}

/** Safe to repeat. It waits through any outage, as the SDK resends the write until it is answered. */
export async function deliverMessage(
  { db }: Pick<Firebase, 'db'>,
  { id, matchId, senderId, body }: NewText,
): Promise<'sent' | 'failed'> {
  const ref = doc(db, 'matches', matchId, 'messages', id);
  const text = { id, clientId: id, matchId, senderId, type: 'text', body, payload: null };
  try {
    await setDoc(ref, { ...text, sentAt: serverTimestamp() });
    return 'sent';
  } catch (error) {
    // The rules allow no edits, so they also refuse the resend of a message that did arrive.
    return isDenied(error) && (await hasArrived(ref, senderId)) ? 'sent' : 'failed';
  }
}
