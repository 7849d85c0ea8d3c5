import type { Match } from '@/core/model/match';
import { readMarkId } from '@/core/model/message';
import { isActive, type Repeat } from '@/core/model/slot';
import { withdrawSlot } from '@/core/slots/transitions';
import { readMarksIn } from '@/functions/src/chat/readMarks';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn, slotsIn } from '@/functions/src/platform/collections';
import { dataOf, readAll } from '@/functions/src/platform/documents';

import { readCurrentSlots, repeatsIn } from './ownSlots';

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

/** Its slots end too, as their owner would not come. Resuming posts them again. */
function pause(backend: Backend, { id, userId, startedAt }: Repeat): Promise<void> {
  const { db } = backend;

  return db.runTransaction(async (tx) => {
    const stored = await tx.get(repeatsIn(db).doc(id));
    const wasStoppedOrResumed = stored.data()?.startedAt !== startedAt;
    if (wasStoppedOrResumed) return;

    const slots = await readCurrentSlots(tx, backend, userId);
    for (const slot of slots.filter((own) => own.seriesId === id && isActive(own))) {
      tx.set(slotsIn(db).doc(slot.id), withdrawSlot(slot, 'paused'));
    }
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
