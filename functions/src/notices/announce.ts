import { groupBy } from 'es-toolkit';

import { announcementOf, type Announcement } from '@/core/matches/lifecycle/announcements';
import { upgradeMessage } from '@/core/model/upgrade';
import type { User } from '@/core/model/user';
import type { StoredMessage } from '@/functions/src/chat/messages';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn, usersIn } from '@/functions/src/platform/collections';
import { dataOf, readAll } from '@/functions/src/platform/documents';
import type { Change } from '@/functions/src/platform/feature';

import { shouldNotify } from './audience';
import { emailOnce } from './emails';
import type { MatchBatch } from './matchBatches';

export async function announce(backend: Backend, { payload, senderId }: Announcement) {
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
    if (await shouldNotify(backend, user, { event, match, senderId })) {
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

export async function announceMessage(backend: Backend, { before, after }: Change<StoredMessage>) {
  if (after && !before) await announce(backend, announcementOf(upgradeMessage(after)));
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
