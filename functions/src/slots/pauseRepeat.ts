import type { Firestore } from 'firebase-admin/firestore';

import { hasAnswered } from '@/core/matches/silence';
import type { Match } from '@/core/model/match';
import { readMarkId } from '@/core/model/message';
import { isActive, type Repeat } from '@/core/model/slot';
import { withdrawSlot } from '@/core/slots/transitions';
import { readMarksIn } from '@/functions/src/chat/readMarks';
import { readUpcomingMatches } from '@/functions/src/matches/history';
import { leaveMatches } from '@/functions/src/matches/leaveMatches';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn } from '@/functions/src/platform/collections';
import { dataOf, readAll } from '@/functions/src/platform/documents';

import { readSchedule, repeatsIn, writeSlots } from './ownSlots';

const UNOPENED_IN_A_ROW = 2;

/** The matches that the member has neither answered nor opened. */
async function filterUntouched(db: Firestore, matches: Match[], userId: string): Promise<Match[]> {
  const unanswered = matches.filter((match) => !hasAnswered(match, userId));
  const markRefs = unanswered.map(({ id }) => readMarksIn(db).doc(readMarkId(userId, id)));
  const marks = await readAll(db, markRefs);
  return unanswered.filter(({ id }) => !marks.some(({ matchId }) => matchId === id));
}

/** The owner's last match, if they opened neither it nor the one before, since the repeat started. */
async function readLastUnopened({ db, now }: Backend, { userId, startedAt }: Repeat) {
  const latest = matchesIn(db)
    .where('memberIds', 'array-contains', userId)
    .where('state', 'in', ['proposed', 'confirmed', 'done'])
    .where('meetsAt', '>', startedAt)
    .where('meetsAt', '<=', now())
    .orderBy('meetsAt', 'desc')
    .limit(UNOPENED_IN_A_ROW);
  const untouched = await filterUntouched(db, dataOf(await latest.get()), userId);
  return untouched.length === UNOPENED_IN_A_ROW ? untouched[0] : undefined;
}

/** Its slots and the owner's untouched matches end too, as the owner would not come. */
function pause(backend: Backend, { id, userId, startedAt }: Repeat): Promise<void> {
  const { db } = backend;

  return db.runTransaction(async (tx) => {
    const { slots, repeats } = await readSchedule(tx, backend, userId);
    const wasStoppedOrResumed = repeats.find((repeat) => repeat.id === id)?.startedAt !== startedAt;
    if (wasStoppedOrResumed) return;

    const upcoming = await readUpcomingMatches(tx, backend, userId);
    const matches = await filterUntouched(db, upcoming, userId);
    await leaveMatches(tx, backend, { leaverId: userId, reason: 'unattended', matches });

    const paused = slots
      .filter((slot) => slot.seriesId === id && isActive(slot))
      .filter(({ matchId }) => !matches.some((match) => match.id === matchId))
      .map((slot) => withdrawSlot(slot, 'paused'));
    writeSlots(tx, backend, paused, slots);
    tx.update(repeatsIn(db).doc(id), { renewsAt: null });
  });
}

/** Pauses a repeat whose owner has stopped looking at their matches, and says whether it did. */
export async function pauseIfUnattended(backend: Backend, repeat: Repeat): Promise<boolean> {
  const lastUnopened = await readLastUnopened(backend, repeat);
  if (!lastUnopened) return false;

  // The notice goes first: if it fails, the repeat is still due, and the next sweep tries again.
  const id = `repeatPaused_${lastUnopened.id}`;
  await backend.push.send(repeat.userId, { id, type: 'repeatPaused' });
  await pause(backend, repeat);
  return true;
}
