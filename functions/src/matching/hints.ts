import { union } from 'es-toolkit';

import { estimateDemand } from '@/core/matching/demand';
import { explain, suggestDate } from '@/core/matching/explain';
import { variantsOf } from '@/core/matching/variants';
import { WEEKDAYS, type Slot } from '@/core/model/slot';
import { Refusal } from '@/core/refusal';
import { settingsOf } from '@/core/slots/draft';
import { overlapsAny } from '@/core/slots/overlap';
import { newSlot, slotsAhead } from '@/core/slots/placement';
import { MINUTE } from '@/core/time/durations';
import { readCurrentSlots } from '@/functions/src/matches/currentSlots';
import { memberCall, requireMatchable } from '@/functions/src/platform/calls';
import { enforceRateLimit, type RateLimit } from '@/functions/src/platform/rateLimit';

import { findPlace } from './findPlace';
import { CALL_LIMITS, readPool } from './readPool';

const message = 'You’ve checked a lot just now. Try again in a few minutes.';
const COUNT_LIMIT: RateLimit = { name: 'countFits', uses: 40, windowMs: 10 * MINUTE, message };
const EXPLAIN_LIMIT: RateLimit = { name: 'explainSlot', uses: 30, windowMs: 10 * MINUTE, message };

/** Waiting for new people only delays a match, so a draft counts as not waiting. */
const asDraft = (slot: Slot): Slot => ({ ...slot, isFirstDate: true });

export const countFits = memberCall('countFits', async (backend, member, input) => {
  const { settings, dates, otherDates } = input;
  const owner = requireMatchable(member);
  await enforceRateLimit(backend, member.id, COUNT_LIMIT);

  const now = backend.now();
  const place = await findPlace(backend.db, owner, settings.placeId);
  const series = { id: 'draft', settings, place };
  const drafts = union(dates, otherDates).map((date) => asDraft(newSlot(series, date, owner, now)));
  return estimateDemand(drafts, dates, await readPool(backend, drafts, CALL_LIMITS), now);
});

export const explainSlot = memberCall('explainSlot', async (backend, member, { slotId }) => {
  const owner = requireMatchable(member);
  await enforceRateLimit(backend, member.id, EXPLAIN_LIMIT);
  const ownSlots = await readCurrentSlots(backend, [member.id]);
  const slot = ownSlots.find(({ id, state }) => id === slotId && state === 'open');
  if (!slot) throw new Refusal('not-found', 'This slot is no longer open.');

  const now = backend.now();
  const series = { id: 'draft', settings: settingsOf(slot), place: slot.place };
  const drafts = slotsAhead({ ...series, weekdays: WEEKDAYS, skippedDates: [] }, owner, now)
    .filter((draft) => !overlapsAny(draft, ownSlots))
    .map(asDraft);
  const variants = variantsOf(slot).map((variant) => variant.slot);
  const pool = await readPool(backend, [slot, ...variants, ...drafts], CALL_LIMITS);

  const question = { slot, ownSlots, pool, now };
  const otherDate = suggestDate(question, drafts);
  return { ...explain(question), ...(otherDate && { otherDate }) };
});
