import type { Match } from '@/core/model/match';
import { readMarkId } from '@/core/model/message';
import type { Repeat } from '@/core/model/slot';
import { readMarksIn } from '@/functions/src/chat/readMarks';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn, slotsIn } from '@/functions/src/platform/collections';
import { dataOf, readAll } from '@/functions/src/platform/documents';

import { readOpenSlots, repeatsIn } from './ownSlots';

const UNOPENED_IN_A_ROW = 2;

/** A proposal can be accepted on Home, without opening the chat. */
function hasAnswered({ timeProposal, placeProposal, meetTime }: Match, userId: string): boolean {
  const acceptedBy = [...timeProposal.acceptedBy, ...(placeProposal?.acceptedBy ?? [])];
  return meetTime !== null || acceptedBy.includes(userId);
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
  const unanswered = dataOf(await latest.get()).filter((match) => !hasAnswered(match, userId));
  if (unanswered.length < UNOPENED_IN_A_ROW) return undefined;

  const markRefs = unanswered.map(({ id }) => readMarksIn(db).doc(readMarkId(userId, id)));
  const marks = await readAll(db, markRefs);
  return marks.length === 0 ? unanswered[0] : undefined;
}

/** Its open slots go too, as each would stand somebody up. Resuming posts them again. */
function pause({ db }: Backend, { id, userId, startedAt }: Repeat): Promise<void> {
  return db.runTransaction(async (tx) => {
    const stored = await tx.get(repeatsIn(db).doc(id));
    const wasStoppedOrResumed = stored.data()?.startedAt !== startedAt;
    if (wasStoppedOrResumed) return;

    const slots = (await readOpenSlots(tx, db, userId)).filter(({ seriesId }) => seriesId === id);
    for (const slot of slots) tx.delete(slotsIn(db).doc(slot.id));
    tx.update(stored.ref, { renewsAt: null });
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
