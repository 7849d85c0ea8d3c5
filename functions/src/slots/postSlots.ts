import type { Transaction } from 'firebase-admin/firestore';

import type { ParsedInput } from '@/core/calls';
import { scopedId } from '@/core/model/id';
import type { Repeat } from '@/core/model/slot';
import { hasLapsed, type MemberLocation, type User } from '@/core/model/user';
import { Refusal } from '@/core/refusal';
import { banEndsAt } from '@/core/slots/ban';
import { clashingDates } from '@/core/slots/overlap';
import { nextRenewalAt, slotsAhead } from '@/core/slots/placement';
import { describeBan } from '@/core/slots/wording';
import type { Instant } from '@/core/time/types';
import { dateAt } from '@/core/time/zones';
import { matchSavedSlots } from '@/functions/src/matching/matchSlots';
import type { Backend } from '@/functions/src/platform/backend';
import { memberCall } from '@/functions/src/platform/calls';
import { slotsIn } from '@/functions/src/platform/collections';

import { readOwnerAndSlots, repeatsIn } from './ownSlots';
import { toReply, type SaveResult } from './saveResult';

function refuseIfBanned(owner: User & MemberLocation, now: Instant): void {
  const endsAt = banEndsAt(owner, now);
  if (endsAt === null) return;
  throw new Refusal('failed-precondition', describeBan(dateAt(endsAt, owner.timeZone)));
}

async function storeSeries(
  tx: Transaction,
  backend: Backend,
  userId: string,
  { seriesId, repeats, ...choices }: ParsedInput<'postSlots'>,
): Promise<SaveResult> {
  const { db } = backend;
  const series = { ...choices, id: scopedId(userId, seriesId), userId };
  const { owner, stored } = await readOwnerAndSlots(tx, backend, userId);
  const postedBefore = stored.filter((slot) => slot.seriesId === series.id);
  if (postedBefore.length > 0) return { saved: postedBefore };

  const now = backend.now();
  refuseIfBanned(owner, now);
  const slots = slotsAhead(series, owner, now);
  if (slots.length === 0) {
    throw new Refusal('failed-precondition', 'That leaves no date to post. Choose another day.');
  }
  const clashes = clashingDates(slots, stored);
  if (clashes.length > 0) return { saved: [], clashes };

  for (const slot of slots) tx.create(slotsIn(db).doc(slot.id), slot);
  if (repeats) {
    const repeat: Repeat = { ...series, renewsAt: nextRenewalAt(owner, now), startedAt: now };
    tx.set(repeatsIn(db).doc(repeat.id), repeat);
  }
  return { saved: slots };
}

export const postSlots = memberCall('postSlots', async (backend, member, input) => {
  if (hasLapsed(member)) throw new Refusal('failed-precondition', 'Confirm your work email first.');
  const result = await backend.db.runTransaction((tx) =>
    storeSeries(tx, backend, member.id, input),
  );
  await matchSavedSlots(backend, result.saved);
  return toReply(result);
});
