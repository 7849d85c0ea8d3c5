import { groupBy } from 'es-toolkit';

import { announcementOf, type Announcement } from '@/core/matches/lifecycle/announcements';
import type { Match } from '@/core/model/match';
import { upgradeMessage } from '@/core/model/upgrade';
import type { StoredMessage } from '@/functions/src/chat/messages';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn, usersIn } from '@/functions/src/platform/collections';
import { dataOf, readAll } from '@/functions/src/platform/documents';
import type { Change } from '@/functions/src/platform/feature';

import { shouldNotify } from './audience';
import { emailOnce } from './emails';
import { isPartOfFlood } from './flood';
import type { MatchBatch } from './matchBatches';
import { emailAbout } from './messageEmails';

async function push(backend: Backend, match: Match, { payload, senderId }: Announcement) {
  const { db } = backend;
  const refs = match.memberIds.filter((id) => id !== senderId).map((id) => usersIn(db).doc(id));

  await attemptEach(await readAll(db, refs), async (user) => {
    if (await shouldNotify(backend, user, { event: payload.type, match, senderId })) {
      await backend.push.send(user.id, payload);
    }
  });
}

/** For an event that has no message in the chat, and no email. */
export async function announce(backend: Backend, announcement: Announcement) {
  const match = (await matchesIn(backend.db).doc(announcement.payload.matchId).get()).data();
  if (match) await push(backend, match, announcement);
}

export async function announceMessage(backend: Backend, { before, after }: Change<StoredMessage>) {
  if (!after || before) return;
  const message = upgradeMessage(after);
  if (await isPartOfFlood(backend.db, message)) return;
  const match = (await matchesIn(backend.db).doc(message.matchId).get()).data();
  if (!match) return;

  const channels = [
    () => push(backend, match, announcementOf(message)),
    () => emailAbout(backend, message, match),
  ];
  await attemptEach(channels, (tell) => tell());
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
