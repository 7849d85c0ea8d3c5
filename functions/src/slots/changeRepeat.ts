import { maxBy, uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { ParsedInput } from '@/core/calls';
import type { Slot } from '@/core/model/slot';
import { Refusal } from '@/core/refusal';
import { datesAhead, weekdayOf } from '@/core/slots/dates';
import { settingsOf } from '@/core/slots/draft';
import { clockAt } from '@/core/slots/placement';
import { renew } from '@/core/slots/renewal';
import { matchSavedSlots } from '@/functions/src/matching/matchSlots';
import type { Backend } from '@/functions/src/platform/backend';
import { memberCall } from '@/functions/src/platform/calls';
import { companiesIn } from '@/functions/src/platform/collections';
import { required } from '@/functions/src/platform/documents';

import { requireRoomForRepeat } from './limits';
import { readOwnSchedule, repeatsIn, writeRepeats, writeSlots, type OwnSchedule } from './ownSlots';

/** A repeat of a posted series, with the settings of its last date. */
function repeatOfSeries(id: string, { owner, slots, repeats }: OwnSchedule) {
  requireRoomForRepeat(repeats);
  const series = slots.filter(
    ({ seriesId, endReason }) => seriesId === id && endReason !== 'deleted',
  );
  const last = maxBy(series, ({ startsAt }) => startsAt);
  if (!last) throw new Refusal('not-found', 'These slots are no longer available.');

  const dates = series.map(({ date }) => date);
  const weekdays = uniq(dates.map(weekdayOf));
  const offered = datesAhead(weekdays, last.startTime, clockAt(last, last.createdAt));
  const skippedDates = offered.filter((date) => !dates.includes(date));
  return {
    id,
    userId: owner.id,
    settings: settingsOf(last),
    place: last.place,
    weekdays,
    skippedDates,
  };
}

async function storeChange(
  tx: Transaction,
  backend: Backend,
  userId: string,
  { repeatId, change }: ParsedInput<'changeRepeat'>,
): Promise<Slot[]> {
  const { db, now } = backend;
  const schedule = await readOwnSchedule(tx, backend, userId);
  const stored = schedule.repeats.find(({ id }) => id === repeatId);
  if (change === 'stop') {
    if (stored) tx.delete(repeatsIn(db).doc(repeatId));
    return [];
  }
  if (change === 'resume' && !stored) {
    throw new Refusal('not-found', 'This routine has been stopped.');
  }

  const { owner, slots } = schedule;
  const company = required(await companiesIn(db).doc(owner.companyId).get());
  const repeat = {
    ...(stored ?? repeatOfSeries(repeatId, schedule)),
    startedAt: now(),
    renewsAt: now(),
  };
  const unpaused = slots.map((slot) =>
    slot.seriesId === repeatId && slot.pendingEndReason === 'paused'
      ? { ...slot, pendingEndReason: null }
      : slot,
  );
  const renewed = renew([repeat], { owner, slots: unpaused, company }, now());
  writeRepeats(tx, backend, renewed.repeats);
  return writeSlots(tx, backend, renewed.slots, slots);
}

export const changeRepeat = memberCall('changeRepeat', async (backend, member, input) => {
  const saved = await backend.db.runTransaction((tx) => storeChange(tx, backend, member.id, input));
  await matchSavedSlots(backend, saved);
});
