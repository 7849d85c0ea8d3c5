import type { Transaction } from 'firebase-admin/firestore';

import type { Repeat } from '@/core/model/slot';
import type { Spot, User } from '@/core/model/user';
import { Refusal } from '@/core/refusal';
import { banEndsAt } from '@/core/slots/ban';
import { clashingDates } from '@/core/slots/overlap';
import { datesOf, nextRenewalAt, slotsAhead } from '@/core/slots/placement';
import { describeBan } from '@/core/slots/wording';
import type { Instant } from '@/core/time/types';
import { dateAt } from '@/core/time/zones';
import { memberCall } from '@/functions/src/platform/calls';
import { slotsIn } from '@/functions/src/platform/collections';

import { readOwnerAndSlots, repeatsIn, requireSpot } from './ownSlots';
import { saveAndMatch } from './saveSlots';

function refuseIfBanned(owner: User & Spot, now: Instant): void {
  const endsAt = banEndsAt(owner, now);
  if (endsAt === null) return;
  throw new Refusal('failed-precondition', describeBan(dateAt(endsAt, owner.timeZone)));
}

export const postSlots = memberCall('postSlots', (backend, member, input) => {
  const { db } = backend;
  const { id: userId } = member;
  const { settings, weekdays, skippedDates } = input;
  // With the owner's id in front, nobody can pick the id of somebody else's series.
  const series = { id: `${userId}_${input.seriesId}`, userId, settings, weekdays, skippedDates };

  async function save(tx: Transaction) {
    const { owner, stored } = await readOwnerAndSlots(tx, backend, userId);
    const postedBefore = stored.filter(({ seriesId }) => seriesId === series.id);
    if (postedBefore.length > 0) return { saved: postedBefore };

    const now = backend.now();
    refuseIfBanned(owner, now);
    const slots = slotsAhead(series, owner, now);
    if (slots.length === 0) {
      throw new Refusal('failed-precondition', 'That leaves no date to post. Choose another day.');
    }
    const clashes = clashingDates(slots, stored);
    if (clashes.length > 0) return { clashes };

    for (const slot of slots) tx.create(slotsIn(db).doc(slot.id), slot);
    if (input.repeats) {
      const repeat: Repeat = { ...series, renewsAt: nextRenewalAt(owner, now), startedAt: now };
      tx.set(repeatsIn(db).doc(repeat.id), repeat);
    }
    return { saved: slots };
  }

  const caller = requireSpot(member);
  const dates = datesOf(series, caller, backend.now());
  const searches = dates.map((date) => ({ ...caller, ...settings, date }));
  return saveAndMatch(backend, save, searches);
});
