import { groupBy } from 'es-toolkit';

import { OPENING_PROPOSAL_ID } from '@/core/model/match';
import type { User } from '@/core/model/user';
import type { MatchPayload } from '@/core/notices/rules';
import type { StoredMessage } from '@/functions/src/chat/messages';
import type { MatchBatch } from '@/functions/src/matching/batches';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn, usersIn } from '@/functions/src/platform/collections';
import { dataOf, readAll } from '@/functions/src/platform/documents';
import type { Change } from '@/functions/src/platform/feature';

import { shouldHear } from './audience';
import { emailOnce } from './emails';

/** Tells the members of a match, apart from the one whose doing it was. */
export async function announce(backend: Backend, payload: MatchPayload, senderId?: string) {
  const { db, push } = backend;
  const { type: event, matchId } = payload;
  const match = (await matchesIn(db).doc(matchId).get()).data();
  if (!match) return;
  const userIds = match.memberIds.filter((id) => id !== senderId);
  const users = await readAll(
    db,
    userIds.map((id) => usersIn(db).doc(id)),
  );

  const pushTo = async (user: User) => {
    if (await shouldHear(backend, user, { event, match, senderId })) {
      await push.send(user.id, payload);
    }
  };
  const emailTo = async ({ id: userId }: User) => {
    if (event === 'confirmed' || event === 'cancelled') {
      await emailOnce(backend, `${userId}_${payload.id}`, { userId, event, matchIds: [matchId] });
    }
  };
  await attemptEach([pushTo, emailTo], (sendTo) => attemptEach(users, sendTo));
}

/** Whatever happens to a match posts a message, so its chat is the source of its news. */
export async function announceMessage(backend: Backend, { before, after }: Change<StoredMessage>) {
  if (before || !after) return;
  const { id: messageId, matchId, senderId } = after;
  // Each confirmation posts a line of its own, so a replaced plan is announced anew.
  const id = `${matchId}_message_${messageId}`;
  const event = after.type === 'system' && after.payload.event;

  if (event === 'confirmed') {
    await announce(backend, { id, type: 'confirmed', matchId });
  } else if (event === 'cancelled') {
    await announce(backend, { id: `${matchId}_cancelled`, type: 'cancelled', matchId }, senderId);
  } else if (messageId === OPENING_PROPOSAL_ID) {
    await announce(backend, { id: `${matchId}_matched`, type: 'matched', matchId });
  } else {
    await announce(backend, { id, type: 'message', matchId, messageId }, senderId);
  }
}

/** One email to each member, with all the matches that one run of the matcher booked for them. */
export async function announceBatch(backend: Backend, { after: batch }: Change<MatchBatch>) {
  const isClosed = batch && !batch.closesAt;
  if (!isClosed) return;
  const matches = dataOf(await matchesIn(backend.db).where('batchId', '==', batch.id).get());
  const seats = matches.flatMap(({ id, memberIds }) =>
    memberIds.map((userId) => ({ matchId: id, userId })),
  );
  const seatsByMember = Object.entries(groupBy(seats, ({ userId }) => userId));

  await attemptEach(seatsByMember, ([userId, own]) =>
    emailOnce(backend, `${userId}_${batch.id}`, {
      userId,
      event: 'matched',
      matchIds: own.map(({ matchId }) => matchId),
    }),
  );
}
