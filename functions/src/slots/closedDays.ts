import { compact, groupBy, intersectionBy, uniq } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { ClosedDay, Company } from '@/core/model/company';
import { isUpcoming } from '@/core/model/match';
import { SYSTEM_SENDER } from '@/core/model/message';
import { isActive, type Slot } from '@/core/model/slot';
import { covers } from '@/core/slots/closedDays';
import { withdrawSlot } from '@/core/slots/transitions';
import { readCurrentSlots } from '@/functions/src/matches/currentSlots';
import { leaveMatches } from '@/functions/src/matches/leaveMatches';
import { attemptEach } from '@/functions/src/platform/attemptEach';
import type { Backend } from '@/functions/src/platform/backend';
import { matchesIn, slotsIn } from '@/functions/src/platform/collections';
import { dataOf, readAll } from '@/functions/src/platform/documents';
import { forEachPage } from '@/functions/src/platform/paging';

import { writeSlots } from './ownSlots';

const SLOTS_A_TRANSACTION = 50;

function slotsOn(db: Firestore, { date }: ClosedDay, company: Company) {
  return slotsIn(db).where('companyId', '==', company.id).where('date', '==', date);
}

/** A slot that was posted after the day was closed is the member's own choice, and stays. */
function closedAmong(slots: Slot[], day: ClosedDay, company: Company): Slot[] {
  return slots.filter(
    (slot) => isActive(slot) && slot.createdAt <= day.addedAt && covers(day, slot, company),
  );
}

export async function readSlotsClosedBy(
  db: Firestore,
  day: ClosedDay,
  company: Company,
): Promise<Slot[]> {
  return closedAmong(dataOf(await slotsOn(db, day, company).get()), day, company);
}

async function withdrawSlots(tx: Transaction, backend: Backend, closed: Slot[]): Promise<void> {
  const slots = await readCurrentSlots(backend, uniq(closed.map(({ userId }) => userId)), tx);

  for (const ownSlots of Object.values(groupBy(slots, ({ userId }) => userId))) {
    const withdrawn = intersectionBy(ownSlots, closed, ({ id }) => id)
      .filter(isActive)
      .map((slot) => withdrawSlot(slot, 'closed'));
    writeSlots(tx, backend, withdrawn, ownSlots);
  }
}

async function endMatches(tx: Transaction, backend: Backend, closed: Slot[]): Promise<void> {
  const matchIds = uniq(compact(closed.map(({ matchId }) => matchId)));
  const refs = matchIds.map((id) => matchesIn(backend.db).doc(id));
  const matches = (await readAll(tx, refs)).filter((match) => isUpcoming(match, backend.now()));
  await leaveMatches(tx, backend, { leaverId: SYSTEM_SENDER, reason: 'closed', matches });
}

// All slots are withdrawn first, so that ending a match reopens none of them.
const STEPS = [
  { apply: withdrawSlots, isNeeded: (slot: Slot) => slot.pendingEndReason !== 'closed' },
  { apply: endMatches, isNeeded: (slot: Slot) => slot.pendingEndReason === 'closed' },
];

/** Each step skips what is done, so an event that runs out of time goes on when it is retried. */
export function enforceClosedDay(
  backend: Backend,
  day: ClosedDay,
  company: Company,
): Promise<void> {
  const query = slotsOn(backend.db, day, company);
  const paging = { query, pageSize: SLOTS_A_TRANSACTION, deadline: Infinity };

  const runStep = ({ apply, isNeeded }: (typeof STEPS)[number]) =>
    forEachPage(backend, paging, async (page) => {
      const slots = closedAmong(page, day, company).filter(isNeeded);
      if (slots.length > 0) await backend.db.runTransaction((tx) => apply(tx, backend, slots));
    });
  return attemptEach(STEPS, runStep, { atOnce: 1 });
}
