import { partition } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import type { ParsedInput } from '@/core/calls';
import type { Repeat, Slot } from '@/core/model/slot';
import { Refusal } from '@/core/refusal';
import { weekdayOf } from '@/core/slots/dates';
import { clashingDates } from '@/core/slots/overlap';
import type { Owner } from '@/core/slots/placement';
import { renew } from '@/core/slots/renewal';
import { changeSlot, endSlot, isRefillable } from '@/core/slots/transitions';
import type { Instant } from '@/core/time/types';
import { findPlace } from '@/functions/src/matching/findPlace';
import { matchSavedSlots } from '@/functions/src/matching/matchSlots';
import type { Backend } from '@/functions/src/platform/backend';
import { memberCall } from '@/functions/src/platform/calls';
import { companiesIn } from '@/functions/src/platform/collections';
import { required } from '@/functions/src/platform/documents';
import { enforceRateLimit } from '@/functions/src/platform/rateLimit';

import { EDIT_LIMIT } from './limits';
import { readOwnSchedule, writeRepeats, writeSlots } from './ownSlots';
import { toReply, type SaveResult } from './saveResult';

const isOpen = ({ state }: Slot) => state === 'open';

/** A posted slot after its repeat was edited. A matched one keeps its match and its settings. */
function followRepeat(slot: Slot, repeat: Repeat, owner: Owner, now: Instant): Slot {
  const { weekdays, skippedDates, settings, place } = repeat;
  const isWanted = weekdays.includes(weekdayOf(slot.date)) && !skippedDates.includes(slot.date);

  if (slot.state === 'matched') {
    if (!isWanted) return { ...slot, pendingEndReason: 'dayRemoved' };
    return slot.pendingEndReason === 'dayRemoved' ? { ...slot, pendingEndReason: null } : slot;
  }
  const changed = changeSlot(slot, { ...settings, place }, owner, now);
  if (!isOpen(slot)) return isRefillable(slot) ? changed : slot;
  return isWanted && now < changed.endsAt ? changed : endSlot(changed, 'dayRemoved');
}

async function storeEdit(
  tx: Transaction,
  backend: Backend,
  userId: string,
  { repeatId, ...choices }: ParsedInput<'editRepeat'>,
): Promise<SaveResult> {
  const { db } = backend;
  const now = backend.now();
  const { owner, slots, repeats } = await readOwnSchedule(tx, backend, userId);
  const stored = repeats.find(({ id }) => id === repeatId);
  if (!stored) throw new Refusal('not-found', 'This routine has been stopped.');

  const [place, company] = await Promise.all([
    findPlace(db, owner, choices.settings.placeId, stored.place),
    companiesIn(db).doc(owner.companyId).get().then(required),
  ]);
  const repeat = { ...stored, ...choices, place };
  const [series, others] = partition(slots, ({ seriesId }) => seriesId === repeatId);
  const followed = series.map((slot) => followRepeat(slot, repeat, owner, now));
  const { slots: changed } = renew([repeat], { owner, slots: followed, company }, now);

  const clashes = clashingDates(changed.filter(isOpen), others);
  if (clashes.length > 0) return { saved: [], clashes };

  writeRepeats(tx, backend, [repeat]);
  return { saved: writeSlots(tx, backend, changed, slots).filter(isOpen) };
}

export const editRepeat = memberCall('editRepeat', async (backend, member, input) => {
  await enforceRateLimit(backend, member.id, EDIT_LIMIT);
  const result = await backend.db.runTransaction((tx) => storeEdit(tx, backend, member.id, input));
  await matchSavedSlots(backend, result.saved);
  return toReply(result);
});
