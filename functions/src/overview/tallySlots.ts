import { groupBy, isEqual, sortBy, uniq } from 'es-toolkit';
import { FieldPath, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { Slot } from '@/core/model/slot';
import { finishesAt, firstUnfinishedDate, periodOf, UNITS } from '@/core/overview/periods';
import { DAY } from '@/core/time/durations';
import type { CalendarDate } from '@/core/time/types';
import { daysAfter } from '@/core/time/wallClock';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn } from '@/functions/src/platform/collections';
import { dataOf, expiringAt } from '@/functions/src/platform/documents';

import { periodId, periodsIn, rollUpsIn, slotTalliesIn, type Progress } from './collections';

export const SLOTS_A_SWEEP = 1000;
// The first run starts with the oldest date whose slots have not been erased.
const FIRST_RUN_DAYS = 28;
// Long enough for a month's last count.
const TALLY_RETENTION_MS = 45 * DAY;
const WAIT_FOR_EXPIRY_MS = 7 * DAY;

async function readPage(db: Firestore, { date, afterId }: Progress, until: CalendarDate) {
  const slots = slotsIn(db)
    .where('date', '<', until)
    .orderBy('date')
    .orderBy(FieldPath.documentId())
    .limit(SLOTS_A_SWEEP);
  return dataOf(await (afterId ? slots.startAfter(date, afterId) : slots.startAt(date)).get());
}

/** For slots of one company and date. It also schedules the count of their week and month. */
function storeTally(tx: Transaction, db: Firestore, slots: Slot[], since: CalendarDate): void {
  const [{ companyId, date }] = slots as [Slot];
  tx.set(slotTalliesIn(db).doc(), {
    companyId,
    date,
    slots: slots.map(({ userId, matchId }) => ({ userId, date, matchId })),
    userIds: uniq(slots.map(({ userId }) => userId)),
    ...expiringAt(Date.parse(date) + TALLY_RETENTION_MS),
  });

  const whole = UNITS.map((unit) => periodOf(unit, date)).filter(({ start }) => start >= since);
  for (const period of whole) {
    const id = periodId(companyId, period);
    const dueAt = finishesAt(period);
    tx.set(periodsIn(db).doc(id), { ...period, id, companyId, figures: null, dueAt });
  }
}

/** Tallies the next page of slots whose date is over, and says whether that was the last. */
export async function tallySlots({ db, now }: Backend): Promise<boolean> {
  const ref = rollUpsIn(db).doc('slots');
  const stored = (await ref.get()).data();
  const until = firstUnfinishedDate(now());
  const since = stored?.since ?? daysAfter(until, -FIRST_RUN_DAYS);
  const progress = stored ?? { since, date: since, afterId: null };
  if (progress.date >= until) return true;

  const page = await readPage(db, progress, until);
  // Another job is about to end such a slot, and decides whether it went unmatched.
  const isEnding = ({ state, endsAt }: Slot) =>
    state === 'open' && now() < endsAt + WAIT_FOR_EXPIRY_MS;
  if (page.some(isEnding)) return false;

  const kept = page.filter(
    ({ state, endReason }) => state === 'matched' || endReason === 'unmatched',
  );
  const days = groupBy(sortBy(kept, ['userId']), ({ companyId, date }) => `${companyId} ${date}`);
  const last = page[SLOTS_A_SWEEP - 1];

  return db.runTransaction(async (tx) => {
    const isTalliedAlready = !isEqual((await tx.get(ref)).data(), stored);
    if (isTalliedAlready) return false;
    for (const slots of Object.values(days)) storeTally(tx, db, slots, since);
    tx.set(ref, { since, date: last?.date ?? until, afterId: last?.id ?? null });
    return last === undefined;
  });
}
