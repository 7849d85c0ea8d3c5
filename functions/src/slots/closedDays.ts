import { uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import type { ClosedDay, Company } from '@/core/model/company';
import { isActive, type Slot } from '@/core/model/slot';
import { covers } from '@/core/slots/closedDays';
import { withdrawSlot } from '@/core/slots/transitions';
import { readCurrentSlots } from '@/functions/src/matches/currentSlots';
import { readUpcomingMatches } from '@/functions/src/matches/history';
import { leaveMatches } from '@/functions/src/matches/leaveMatches';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn } from '@/functions/src/platform/collections';
import { dataOf } from '@/functions/src/platform/documents';

import { writeSlots } from './ownSlots';

/** A slot that was posted after the day was closed is the member's own choice, and stays. */
export async function readSlotsClosedBy(
  db: Firestore,
  day: ClosedDay,
  company: Company,
): Promise<Slot[]> {
  const sameDay = slotsIn(db).where('companyId', '==', company.id).where('date', '==', day.date);
  return dataOf(await sameDay.get()).filter(
    (slot) => isActive(slot) && slot.createdAt <= day.addedAt && covers(day, slot, company),
  );
}

function withdrawSlots(backend: Backend, userId: string, slotIds: string[]) {
  return backend.db.runTransaction(async (tx) => {
    const slots = await readCurrentSlots(backend, [userId], tx);
    const closed = slots
      .filter((slot) => slotIds.includes(slot.id) && isActive(slot))
      .map((slot) => withdrawSlot(slot, 'closed'));
    writeSlots(tx, backend, closed, slots);
  });
}

function endMatches(backend: Backend, userId: string, slotIds: string[]) {
  return backend.db.runTransaction(async (tx) => {
    const upcoming = await readUpcomingMatches(tx, backend, userId);
    const matches = upcoming.filter((match) => match.slotIds.some((id) => slotIds.includes(id)));
    await leaveMatches(tx, backend, { leaverId: userId, reason: 'closed', matches });
  });
}

/** The slots are withdrawn first, so that ending a match reopens none of them. */
export async function enforceClosedDay(
  backend: Backend,
  day: ClosedDay,
  company: Company,
): Promise<void> {
  const slots = await readSlotsClosedBy(backend.db, day, company);
  const slotIds = slots.map(({ id }) => id);
  const userIds = uniq(slots.map(({ userId }) => userId));
  await attemptEach(userIds, (userId) => withdrawSlots(backend, userId, slotIds), { atOnce: 1 });
  await attemptEach(userIds, (userId) => endMatches(backend, userId, slotIds), { atOnce: 1 });
}
