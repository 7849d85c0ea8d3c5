import { pick } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import type { CalendarEntry } from '@/core/model/calendarEntry';
import type { Match } from '@/core/model/match';
import { CANCELLATION_IDS } from '@/core/model/message';
import { DAY } from '@/core/time/durations';
import { messagesIn } from '@/functions/src/chat/messages';
import type { Backend } from '@/functions/src/platform/backend';
import { collection, matchesIn } from '@/functions/src/platform/collections';
import { expiringAt, required, type Expiring } from '@/functions/src/platform/documents';

import { shouldEmail } from './audience';
import { calendarPartOf } from './calendarPart';
import { deliver } from './deliver';
import { cancelledMail, planMail, type Recipient } from './emailWords';

export const calendarEntriesIn = collection<CalendarEntry & Expiring>('calendarEntries');

const entryRef = (db: Firestore, userId: string, matchId: string) =>
  calendarEntriesIn(db).doc(`${userId}_${matchId}`);

/**
 * Stores the entry before its invitation goes out, and only while the plan is still this one. So
 * a cancellation either stops the invitation, or finds the entry and withdraws it.
 */
function openEntry(db: Firestore, userId: string, { id: matchId, planRevision }: Match) {
  return db.runTransaction(async (tx) => {
    const [match, stored] = await Promise.all([
      tx.get(matchesIn(db).doc(matchId)).then(required),
      tx.get(entryRef(db, userId, matchId)),
    ]);
    if (match.state !== 'confirmed' || match.planRevision !== planRevision) return null;

    const entry = stored.data() ?? {
      userId,
      matchId,
      plan: null,
      ...expiringAt(match.window.endsAt + DAY),
    };
    if (!stored.exists) tx.create(stored.ref, entry);
    return entry;
  });
}

export async function sendPlan(backend: Backend, match: Match, to: Recipient): Promise<void> {
  const { db, mailer } = backend;
  if (!(await shouldEmail(backend, to.user, { event: 'confirmed', match }))) return;
  const entry = await openEntry(db, to.user.id, match);
  if (!entry) return;

  const calendar = calendarPartOf(match, to, mailer.fromAddress);
  if (await deliver(backend, { ...planMail(match, to, entry.plan), calendar })) {
    await entryRef(db, to.user.id, match.id).update({
      plan: pick(match, ['meetTime', 'venueName']),
    });
  }
}

/** Whoever was invited gets this, also the canceller, and whatever they have switched off since. */
export async function sendCancellation(
  backend: Backend,
  match: Match,
  to: Recipient,
): Promise<void> {
  const { db, mailer } = backend;
  const isOwn = match.cancelledBy === to.user.id;
  const [{ exists: wasInvited }, note, isWanted] = await Promise.all([
    entryRef(db, to.user.id, match.id).get(),
    messagesIn(db, match.id).doc(CANCELLATION_IDS.note).get(),
    shouldEmail(backend, to.user, { event: 'cancelled', match }),
  ]);
  if (!wasInvited && (isOwn || !isWanted)) return;

  await deliver(backend, {
    ...cancelledMail(match, to, { hasNote: note.exists && !isOwn, wasInvited }),
    calendar: wasInvited ? calendarPartOf(match, to, mailer.fromAddress) : undefined,
  });
}
