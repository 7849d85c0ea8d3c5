import { isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { ParsedInput } from '@/core/calls';
import type { Slot } from '@/core/model/slot';
import { Refusal } from '@/core/refusal';
import { settingsOf } from '@/core/slots/draft';
import { openInSeries } from '@/core/slots/listing';
import { clashingDates } from '@/core/slots/overlap';
import { changeSlot, isRefillable } from '@/core/slots/transitions';
import { findPlace } from '@/functions/src/matching/findPlace';
import { matchSavedSlots } from '@/functions/src/matching/matchSlots';
import type { Backend } from '@/functions/src/platform/backend';
import { memberCall } from '@/functions/src/platform/calls';
import { enforceRateLimit } from '@/functions/src/platform/rateLimit';

import { EDIT_LIMIT } from './limits';
import { findSlot, JUST_MATCHED, readOwnSchedule, repeatsIn, writeSlots } from './ownSlots';
import { toReply, type SaveResult } from './saveResult';

async function storeEdit(
  tx: Transaction,
  backend: Backend,
  userId: string,
  { slotId, settings, scope, skippedDates }: ParsedInput<'editSlot'>,
): Promise<SaveResult> {
  const { db } = backend;
  const { owner, slots, repeats } = await readOwnSchedule(tx, backend, userId);
  const chosen = findSlot(slots, slotId);
  if (chosen.state === 'matched') {
    // A retry finds the match that its own first try brought about.
    if (isEqual(settingsOf(chosen), settings)) return { saved: [chosen] };
    throw new Refusal('failed-precondition', JUST_MATCHED);
  }
  if (chosen.state !== 'open') {
    throw new Refusal('failed-precondition', 'This slot is no longer open.');
  }

  const now = backend.now();
  const place = await findPlace(db, owner, settings.placeId, chosen.place);
  const edit = (slot: Slot) => changeSlot(slot, { ...settings, place }, owner, now);
  const edited = (scope === 'series' ? openInSeries(slots, chosen) : [chosen])
    .map(edit)
    .filter(({ date, endsAt }) => now < endsAt && !skippedDates.includes(date));
  if (edited.length === 0) {
    throw new Refusal('failed-precondition', 'That time has passed. Choose a later one.');
  }
  const clashes = clashingDates(edited, slots);
  if (clashes.length > 0) return { saved: [], clashes };

  if (scope === 'series') {
    const repeat = repeats.find(({ id }) => id === chosen.seriesId);
    if (repeat) tx.update(repeatsIn(db).doc(repeat.id), { settings, place });
    const mayReturn = slots.filter(
      (slot) => slot.seriesId === chosen.seriesId && isRefillable(slot),
    );
    writeSlots(tx, backend, mayReturn.map(edit), slots);
  }
  return { saved: writeSlots(tx, backend, edited, slots) };
}

export const editSlot = memberCall('editSlot', async (backend, member, input) => {
  await enforceRateLimit(backend, member.id, EDIT_LIMIT);
  const result = await backend.db.runTransaction((tx) => storeEdit(tx, backend, member.id, input));
  await matchSavedSlots(backend, result.saved);
  return toReply(result);
});
