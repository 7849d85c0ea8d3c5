import { FieldPath, FieldValue } from 'firebase-admin/firestore';

import { keepLastMessage } from '@/functions/src/chat/lastMessage';
import { messagesIn } from '@/functions/src/chat/messages';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn } from '@/functions/src/platform/collections';
import { deleteAll } from '@/functions/src/platform/deleteAll';
import { dataOf } from '@/functions/src/platform/documents';

/** Proposals and games stay, as they are the whole group's. */
async function eraseTexts(backend: Backend, matchId: string, senderId: string) {
  const texts = messagesIn(backend.db, matchId).where('type', '==', 'text');
  await deleteAll(texts.where('senderId', '==', senderId));
  await keepLastMessage(backend, matchId);
}

/** Takes a member's card out of all their matches, which makes them "Former member" there. */
export async function leaveChats(backend: Backend, userId: string, erasesMessages: boolean) {
  const { db } = backend;
  const matches = dataOf(await matchesIn(db).where('memberIds', 'array-contains', userId).get());
  // The card goes last, so a second run has only the unfinished chats to do.
  const unfinished = matches.filter(({ cards }) => userId in cards);

  await attemptEach(unfinished, async ({ id }) => {
    if (erasesMessages) await eraseTexts(backend, id, userId);
    await matchesIn(db).doc(id).update(new FieldPath('cards', userId), FieldValue.delete());
  });
}
