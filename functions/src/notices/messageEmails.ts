import { without } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';

import type { Match } from '@/core/model/match';
import { SYSTEM_SENDER } from '@/core/model/message';
import type { StoredMessage } from '@/functions/src/chat/messages';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn, usersIn } from '@/functions/src/platform/collections';
import { deleteAll } from '@/functions/src/platform/deleteAll';
import { dataOf, readAll } from '@/functions/src/platform/documents';

import { emailOnce } from './emails';
import { calendarEntriesIn } from './planEmails';
import { scheduleUnreadCheck } from './unreadEmails';

/** The id follows the plan as it is now, so a late event for an older plan adds no email. */
function emailPlan(backend: Backend, { id, memberIds, planRevision }: Match) {
  return attemptEach(memberIds, (userId) =>
    emailOnce(backend, `${userId}_${id}_plan_${planRevision}`, {
      userId,
      event: 'confirmed',
      planRevision,
      matchIds: [id],
    }),
  );
}

function emailCancellationTo(backend: Backend, userId: string, { id }: Match) {
  return emailOnce(backend, `${userId}_${id}_cancelled`, {
    userId,
    event: 'cancelled',
    matchIds: [id],
  });
}

async function emailCancellation(backend: Backend, match: Match) {
  const refs = match.memberIds.map((id) => usersIn(backend.db).doc(id));
  // `clearCalendar` tells a member who is being deleted, while their address is still stored.
  const staying = (await readAll(backend.db, refs)).filter(({ status }) => status !== 'deleting');
  await attemptEach(staying, ({ id }) => emailCancellationTo(backend, id, match));
}

/** Sends or schedules the emails that a new message in a chat brings. */
export async function emailAbout(
  backend: Backend,
  message: StoredMessage,
  match: Match,
): Promise<void> {
  const { type, payload, senderId } = message;
  if (type === 'system') {
    if (payload.event === 'confirmed') await emailPlan(backend, match);
    if (payload.event === 'cancelled') await emailCancellation(backend, match);
  } else if (type === 'text' && payload) {
    const email = { event: payload.event, senderId, matchIds: [match.id] };
    await attemptEach(without(match.memberIds, senderId), (userId) =>
      emailOnce(backend, `${userId}_${match.id}_${message.id}`, { ...email, userId }),
    );
  } else if (['text', 'time', 'place'].includes(type) && senderId !== SYSTEM_SENDER) {
    await scheduleUnreadCheck(backend, message);
  }
}

/** Withdraws the invitations of a member whose account is being deleted, and forgets them. */
export async function clearCalendar(backend: Backend, userId: string): Promise<void> {
  const { db } = backend;
  const entries = calendarEntriesIn(db).where('userId', '==', userId);
  const refs = dataOf(await entries.get()).map(({ matchId }) => matchesIn(db).doc(matchId));
  const cancelled = (await readAll(db, refs)).filter(({ state }) => state === 'cancelled');

  // A mail server that is down must not keep anybody from deleting their account.
  await attemptEach(cancelled, (match) =>
    emailCancellationTo(backend, userId, match).catch(logError),
  );
  await deleteAll(entries);
}
