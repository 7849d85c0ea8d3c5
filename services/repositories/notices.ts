import { sortBy } from 'es-toolkit';
import {
  collection,
  doc,
  getDoc,
  limit,
  onSnapshot,
  query,
  updateDoc,
  where,
  writeBatch,
  type Firestore,
  type Unsubscribe,
} from 'firebase/firestore';

import type { Match } from '@/core/model/match';
import type { Message } from '@/core/model/message';
import type { Notice, PushPayload } from '@/core/model/push';
import { upgradeMatch } from '@/core/model/upgrade';
import type { Firebase } from '@/services/firebase/connection';

import { watchSignedInId } from './auth';

type Listener = (payload: PushPayload) => void;
type OnError = (error: unknown) => void;

// Marking one page read brings the next.
const PAGE = 100;

function watchUnread(db: Firestore, userId: string, listener: Listener, onError: OnError) {
  const unread = query(
    collection(db, 'notices'),
    where('userId', '==', userId),
    where('read', '==', false),
    limit(PAGE),
  );

  return onSnapshot(
    unread,
    (snapshot) => {
      const added = snapshot.docChanges().filter(({ type }) => type === 'added');
      if (added.length === 0) return;
      const notices = added.map((change) => change.doc.data() as Notice);
      sortBy(notices, ['createdAt']).forEach(({ payload }) => listener(payload));

      const batch = writeBatch(db);
      added.forEach((change) => batch.update(change.doc.ref, { read: true }));
      batch.commit().catch(onError);
    },
    onError,
  );
}

/** Hands over each unread notice of whoever is signed in, and marks it read. */
export function watchInbox(firebase: Firebase, listener: Listener, onError: OnError): Unsubscribe {
  let stopInbox: Unsubscribe | undefined;
  // The app opens from its cache before Firebase Auth has restored the session.
  const stopAuth = watchSignedInId(firebase, (userId) => {
    stopInbox?.();
    stopInbox = userId ? watchUnread(firebase.db, userId, listener, onError) : undefined;
  });

  return () => {
    stopAuth();
    stopInbox?.();
  };
}

/** Nobody waits for this write, so it may take until the phone is online. */
export function savePushToken({ db }: Firebase, userId: string, pushToken: string | null) {
  return updateDoc(doc(db, 'users', userId), { pushToken });
}

export async function loadMatch({ db }: Firebase, matchId: string) {
  const match = (await getDoc(doc(db, 'matches', matchId))).data() as Match | undefined;
  return match && upgradeMatch(match);
}

export async function loadMessage({ db }: Firebase, matchId: string, messageId: string) {
  const snapshot = await getDoc(doc(db, 'matches', matchId, 'messages', messageId));
  return snapshot.data() as Pick<Message, 'senderId' | 'body'> | undefined;
}
