import { differenceBy } from 'es-toolkit';

import type { Repeat, Slot } from '@/core/model/slot';
import { canHaveSlots, hasLapsed } from '@/core/model/user';
import { banEndsAt } from '@/core/slots/ban';
import { clashingDates } from '@/core/slots/overlap';
import { nextRenewalAt, slotsAhead } from '@/core/slots/placement';
import { isRefillable } from '@/core/slots/transitions';
import { dateAt } from '@/core/time/zones';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn, usersIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';

import { readCurrentSlots, repeatsIn } from './ownSlots';

/** Posts the slots that a running repeat lacks in the next 14 days, and returns them. */
export function renewRepeat(backend: Backend, { id, userId }: Repeat): Promise<Slot[]> {
  const { db } = backend;
  const ref = repeatsIn(db).doc(id);

  return db.runTransaction(async (tx) => {
    const [[repeat], [owner], stored] = await Promise.all([
      readAll(tx, [ref]),
      readAll(tx, [usersIn(db).doc(userId)]),
      readCurrentSlots(tx, backend, userId),
    ]);
    if (!repeat?.renewsAt) return [];
    if (!canHaveSlots(owner)) {
      tx.delete(ref);
      return [];
    }

    const now = backend.now();
    const wanted = banEndsAt(owner, now) || hasLapsed(owner) ? [] : slotsAhead(repeat, owner, now);
    const kept = stored.filter((slot) => !isRefillable(slot));
    const missing = differenceBy(wanted, kept, (slot) => slot.id);
    const clashes = clashingDates(missing, stored);
    const posted = missing.filter(({ date }) => !clashes.includes(date));
    const stillSkipped = repeat.skippedDates.filter((date) => date >= dateAt(now, owner.timeZone));
    const resumed = stored.filter(
      (slot) => slot.seriesId === id && slot.pendingEndReason === 'paused',
    );

    for (const slot of posted) tx.set(slotsIn(db).doc(slot.id), slot);
    for (const slot of resumed) tx.update(slotsIn(db).doc(slot.id), { pendingEndReason: null });
    tx.update(ref, {
      skippedDates: [...stillSkipped, ...clashes],
      renewsAt: nextRenewalAt(owner, now),
    });
    return posted;
  });
}
