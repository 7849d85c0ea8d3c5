import { filterAsync } from 'es-toolkit';

import { hasAnswered } from '@/core/matches/silence';
import type { Arrival, Match } from '@/core/model/match';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn, usersIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';

import { shouldEmail } from './audience';
import { deliver } from './deliver';
import { arrivalMail, matchedMail, unansweredMail, unreadMail } from './emailWords';
import { sendCancellation, sendPlan } from './planEmails';

/** Only new matches come several to an email. */
export type Email = { userId: string; matchIds: string[] } & (
  | { event: 'matched' | 'unanswered' | 'cancelled' }
  /** `planRevision` is missing in format 1. */
  | { event: 'confirmed'; planRevision?: number }
  | { event: 'message' | Arrival; senderId: string }
);

/** Writes an email from what is stored now, and sends it if it is still true and wanted. */
export async function sendEmail(backend: Backend, email: Email): Promise<void> {
  const { db, links, now } = backend;
  const matchRefs = email.matchIds.map((id) => matchesIn(db).doc(id));
  const [[user], matches] = await Promise.all([
    readAll(db, [usersIn(db).doc(email.userId)]),
    readAll(db, matchRefs),
  ]);
  const [match] = matches;
  if (!user || !match) return;

  const to = { user, webUrl: links.webUrl, now: now() };
  const isWanted = (match: Match) => shouldEmail(backend, user, { ...email, match });

  switch (email.event) {
    case 'matched': {
      const wanted = await filterAsync(matches, isWanted);
      if (wanted.length > 0) await deliver(backend, matchedMail(wanted, to));
      return;
    }
    case 'unanswered':
      if (hasAnswered(match, user.id) || !(await isWanted(match))) return;
      await deliver(backend, unansweredMail(match, to));
      return;
    case 'message':
      if (await isWanted(match)) await deliver(backend, unreadMail(match, to, email.senderId));
      return;
    case 'here':
    case 'late':
      if (!(await isWanted(match))) return;
      await deliver(backend, {
        ...arrivalMail(match, to, email.senderId, email.event),
        isUrgent: true,
      });
      return;
    case 'confirmed':
      // A newer plan has an email of its own.
      if ((email.planRevision ?? 0) === match.planRevision) await sendPlan(backend, match, to);
      return;
    case 'cancelled':
      await sendCancellation(backend, match, to);
  }
}
