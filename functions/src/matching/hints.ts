import { uniq } from 'es-toolkit';

import { explain } from '@/core/matching/explain';
import { fitBand } from '@/core/matching/fitBand';
import type { PoolSlot } from '@/core/matching/pool';
import { slotsFit } from '@/core/matching/rules';
import { snapped } from '@/core/matching/snappedView';
import { variantsOf } from '@/core/matching/variants';
import { Refusal } from '@/core/refusal';
import { placement } from '@/core/slots/placement';
import { MINUTE } from '@/core/time/durations';
import type { Backend } from '@/functions/src/platform/backend';
import { memberCall, requireSetUp } from '@/functions/src/platform/calls';
import { slotsIn } from '@/functions/src/platform/collections';
import { dataOf } from '@/functions/src/platform/documents';
import { enforceRateLimit, type RateLimit } from '@/functions/src/platform/rateLimit';

import { readOwners } from './readOwners';
import { readSlotsNear } from './readSlotsNear';

const message = 'You’ve checked a lot just now. Try again in a few minutes.';
const COUNT_LIMIT: RateLimit = { name: 'countFits', uses: 40, windowMs: 10 * MINUTE, message };
const EXPLAIN_LIMIT: RateLimit = { name: 'explainSlot', uses: 30, windowMs: 10 * MINUTE, message };

// More than snapping moves anybody, so that a cell's members are found wherever in it they are.
const SNAP_MARGIN_M = 200;

/** The pool of the slots that might fit one of a member's, going by snapped positions alone. */
async function readHintPool(backend: Backend, ownSlots: PoolSlot[]) {
  const asked = ownSlots.map(snapped);
  const searches = asked.map((slot) => ({ ...slot, radiusM: slot.radiusM + SNAP_MARGIN_M }));
  const slots = (await readSlotsNear(backend.db, searches)).filter((slot) =>
    asked.some((own) => slotsFit(own, snapped(slot), backend.now())),
  );
  return { slots, ...(await readOwners(backend, [...asked, ...slots])) };
}

export const countFits = memberCall('countFits', async (backend, member, { settings, dates }) => {
  const location = requireSetUp(member);
  await enforceRateLimit(backend, member.id, COUNT_LIMIT);

  const drafts = uniq(dates).map((date) => ({
    ...settings,
    ...placement({ ...settings, date }, location),
    id: 'draft',
    userId: member.id,
    date,
    createdAt: backend.now(),
  }));
  return { band: fitBand(drafts, await readHintPool(backend, drafts), backend.now()) };
});

export const explainSlot = memberCall('explainSlot', async (backend, member, { slotId }) => {
  const slots = slotsIn(backend.db);
  const slot = (await slots.doc(slotId).get()).data();
  if (slot?.userId !== member.id || slot.state !== 'open') {
    throw new Refusal('not-found', 'This slot is no longer open.');
  }
  await enforceRateLimit(backend, member.id, EXPLAIN_LIMIT);

  const [pool, sameDate] = await Promise.all([
    readHintPool(backend, [slot, ...variantsOf(slot).map((variant) => variant.slot)]),
    slots.where('userId', '==', member.id).where('date', '==', slot.date).get(),
  ]);
  return explain({ slot, ownSlots: dataOf(sameDate), pool, now: backend.now() });
});
