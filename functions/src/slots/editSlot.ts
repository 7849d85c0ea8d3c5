import { isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { ParsedInput } from '@/core/calls';
import { Refusal } from '@/core/refusal';
import { settingsOf } from '@/core/slots/draft';
import { openInSeries } from '@/core/slots/listing';
import { clashingDates } from '@/core/slots/overlap';
import { placement } from '@/core/slots/placement';
import { markDue } from '@/core/slots/transitions';
import { matchSavedSlots } from '@/functions/src/matching/matchSlots';
import type { Backend } from '@/functions/src/platform/backend';
import { memberCall } from '@/functions/src/platform/calls';
import { slotsIn } from '@/functions/src/platform/collections';

import { findSlot, JUST_MATCHED, readOwnerAndSlots, repeatsIn } from './ownSlots';
import { toReply, type SaveResult } from './saveResult';

async function storeEdit(
  tx: Transaction,
  backend: Backend,
  userId: string,
  { slotId, settings, scope, skippedDates }: ParsedInput<'editSlot'>,
): Promise<SaveResult> {
  const { db } = backend;
  const { owner, stored } = await readOwnerAndSlots(tx, backend, userId);
  const chosen = findSlot(stored, slotId);
  if (chosen.state === 'matched') {
    // A retry finds the match that its own first try brought about.
    if (isEqual(settingsOf(chosen), settings)) return { saved: [chosen] };
    throw new Refusal('failed-precondition', JUST_MATCHED);
  }
  if (chosen.state !== 'open') {
    throw new Refusal('failed-precondition', 'This slot is no longer open.');
  }

  const now = backend.now();
  const edited = (scope === 'series' ? openInSeries(stored, chosen) : [chosen])
    .map((slot) => ({ ...slot, ...settings }))
    .map((slot) => markDue({ ...slot, ...placement(slot, owner) }, now))
    .filter(({ date, endsAt }) => now < endsAt && !skippedDates.includes(date));
  if (edited.length === 0) {
    throw new Refusal('failed-precondition', 'That time has passed. Choose a later one.');
  }
  const clashes = clashingDates(edited, stored);
  if (clashes.length > 0) return { saved: [], clashes };

  if (scope === 'series') {
    const repeat = await tx.get(repeatsIn(db).doc(chosen.seriesId));
    if (repeat.exists) tx.update(repeat.ref, { settings });
  }
  for (const slot of edited) tx.set(slotsIn(db).doc(slot.id), slot);
  return { saved: edited };
}

export const editSlot = memberCall('editSlot', async (backend, member, input) => {
  const result = await backend.db.runTransaction((tx) => storeEdit(tx, backend, member.id, input));
  await matchSavedSlots(backend, result.saved);
  return toReply(result);
});
