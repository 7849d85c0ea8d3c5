import type { Transaction } from 'firebase-admin/firestore';

import type { ParsedInput } from '@/core/calls';
import { scopedId } from '@/core/model/id';
import { Refusal } from '@/core/refusal';
import { banEndsAt } from '@/core/slots/ban';
import { clashingDates } from '@/core/slots/overlap';
import { clockAt, nextRenewalAt, slotsAhead, type Owner } from '@/core/slots/placement';
import { siteOf } from '@/core/slots/site';
import { describeBan } from '@/core/slots/wording';
import type { Instant } from '@/core/time/types';
import { findPlace } from '@/functions/src/matching/findPlace';
import { matchSavedSlots } from '@/functions/src/matching/matchSlots';
import type { Backend } from '@/functions/src/platform/backend';
import { memberCall, requireMatchable } from '@/functions/src/platform/calls';
import { enforceRateLimit } from '@/functions/src/platform/rateLimit';

import { POST_LIMIT, requireRoomForRepeat } from './limits';
import { readOwnSchedule, writeRepeats, writeSlots } from './ownSlots';
import { toReply, type SaveResult } from './saveResult';

function refuseIfBanned(owner: Owner, now: Instant): void {
  const endsAt = banEndsAt(owner, now);
  if (endsAt === null) return;
  throw new Refusal('failed-precondition', describeBan(clockAt(owner, endsAt)));
}

async function storeSeries(
  tx: Transaction,
  backend: Backend,
  userId: string,
  input: ParsedInput<'postSlots'>,
): Promise<SaveResult> {
  const { settings, weekdays, skippedDates } = input;
  const id = scopedId(userId, input.seriesId);
  const { owner, slots, repeats } = await readOwnSchedule(tx, backend, userId);
  const postedBefore = slots.filter(({ seriesId }) => seriesId === id);
  if (postedBefore.length > 0) return { saved: postedBefore };

  const now = backend.now();
  refuseIfBanned(owner, now);
  const place = await findPlace(backend.db, owner, settings.placeId);
  const series = { id, userId, settings, place, weekdays, skippedDates };
  const [first, ...later] = slotsAhead(series, owner, now);
  if (!first) {
    throw new Refusal('failed-precondition', 'That leaves no date to post. Choose another day.');
  }
  const posted = [{ ...first, isFirstDate: input.matchesFirstDateAtOnce }, ...later];
  const clashes = clashingDates(posted, slots);
  if (clashes.length > 0) return { saved: [], clashes };

  if (input.repeats) {
    requireRoomForRepeat(repeats);
    const renewsAt = nextRenewalAt(siteOf(series, owner), now);
    writeRepeats(tx, backend, [{ ...series, renewsAt, startedAt: now }]);
  }
  return { saved: writeSlots(tx, backend, posted, slots) };
}

export const postSlots = memberCall('postSlots', async (backend, member, input) => {
  const { id: userId } = requireMatchable(member);
  await enforceRateLimit(backend, userId, POST_LIMIT);
  const result = await backend.db.runTransaction((tx) => storeSeries(tx, backend, userId, input));
  await matchSavedSlots(backend, result.saved);
  return toReply(result);
});
