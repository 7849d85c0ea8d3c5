import { isEqual, uniqWith } from 'es-toolkit';

import type { Slot } from '@/core/model/slot';
import type { Absence } from '@/core/model/user';
import { Refusal } from '@/core/refusal';
import { comingAbsences, isAwayOn } from '@/core/slots/away';
import { banEndsAt } from '@/core/slots/ban';
import { overlapsAny } from '@/core/slots/overlap';
import { clockAt, type Owner } from '@/core/slots/placement';
import { renew } from '@/core/slots/renewal';
import { endSlot, restoreSlot } from '@/core/slots/transitions';
import type { Instant } from '@/core/time/types';
import { readUpcomingMatches } from '@/functions/src/matches/history';
import { leaveMatches } from '@/functions/src/matches/leaveMatches';
import { matchSavedSlots } from '@/functions/src/matching/matchSlots';
import type { Backend } from '@/functions/src/platform/backend';
import { memberCall } from '@/functions/src/platform/calls';
import { companiesIn, usersIn } from '@/functions/src/platform/collections';
import { required } from '@/functions/src/platform/documents';

import { readOwnSchedule, writeRepeats, writeSlots } from './ownSlots';

const MAX_ABSENCES = 20;

function addAbsence(backend: Backend, userId: string, absence: Absence, shownMatchIds?: string[]) {
  const { db, now } = backend;

  return db.runTransaction(async (tx) => {
    const [{ owner, slots }, upcoming] = await Promise.all([
      readOwnSchedule(tx, backend, userId),
      readUpcomingMatches(tx, backend, userId),
    ]);
    const { date: today } = clockAt(owner, now());
    if (absence.to < today) throw new Refusal('failed-precondition', 'Those days have passed.');
    const absences = comingAbsences(uniqWith([...owner.absences, absence], isEqual), today);
    if (absences.length > MAX_ABSENCES) {
      throw new Refusal(
        'resource-exhausted',
        `You can have ${MAX_ABSENCES} absences. Remove one first.`,
      );
    }
    const matches = upcoming.filter(({ date }) => isAwayOn(date, [absence]));
    if (shownMatchIds && matches.some(({ id }) => !shownMatchIds.includes(id))) {
      throw new Refusal(
        'failed-precondition',
        'You have a new match on those days. Check it first.',
      );
    }

    await leaveMatches(tx, backend, { leaverId: userId, reason: 'away', matches });
    const ended = slots
      .filter(({ state, date }) => state === 'open' && isAwayOn(date, [absence]))
      .map((slot) => endSlot(slot, 'away'));
    writeSlots(tx, backend, ended, slots);
    tx.update(usersIn(db).doc(userId), { absences, away: null });
  });
}

/** A member's slots, with those open again whose absence has ended. */
function restoreAfterAbsence(slots: Slot[], owner: Owner, now: Instant): Slot[] {
  if (banEndsAt(owner, now)) return slots;
  const result = [...slots];
  for (const [index, slot] of slots.entries()) {
    if (slot.endReason !== 'away' || isAwayOn(slot.date, owner.absences)) continue;
    const restored = restoreSlot(slot, owner, now);
    if (now < restored.endsAt && !overlapsAny(restored, result)) result[index] = restored;
  }
  return result;
}

async function endAbsences(backend: Backend, userId: string, ends: (absence: Absence) => boolean) {
  const { db, now } = backend;

  const saved = await db.runTransaction(async (tx) => {
    const stored = await readOwnSchedule(tx, backend, userId);
    const company = required(await companiesIn(db).doc(stored.owner.companyId).get());
    const absences = stored.owner.absences.filter((absence) => !ends(absence));
    const owner = { ...stored.owner, absences };

    const restored = restoreAfterAbsence(stored.slots, owner, now());
    const { slots, repeats } = renew(stored.repeats, { owner, slots: restored, company }, now());
    tx.update(usersIn(db).doc(userId), { absences, away: null });
    writeRepeats(tx, backend, repeats);
    return writeSlots(tx, backend, slots, stored.slots);
  });
  await matchSavedSlots(backend, saved);
}

export const setAway = memberCall('setAway', (backend, { id }, { away, shownMatchIds }) =>
  away ? addAbsence(backend, id, away, shownMatchIds) : endAbsences(backend, id, () => true),
);

export const endAbsence = memberCall('endAbsence', (backend, { id }, { absence }) =>
  endAbsences(backend, id, (other) => isEqual(other, absence)),
);
