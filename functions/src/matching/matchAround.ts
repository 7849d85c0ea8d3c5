import type { Slot } from '@/core/model/slot';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';

import type { Run } from './batches';
import { markLookedAt } from './markLookedAt';
import { readSlotsNear } from './readSlotsNear';
import { seatAmong } from './seatAmong';

/** How often a run plans again after losing a race. What is still unsettled is left to the sweep. */
const MAX_ROUNDS = 5;

/** The one path of saves and sweeps: reads what is near the due slots, plans groups and books them. */
export async function matchAround(backend: Backend, slots: Slot[], run: Run): Promise<void> {
  const { db, now } = backend;
  let due = slots;
  for (let round = 0; round < MAX_ROUNDS && due.length > 0 && now() < run.deadline; round++) {
    const look = await seatAmong(backend, due, await readSlotsNear(db, due), run);
    await markLookedAt(backend, look.leftOpen, look);
    const refs = look.unsettled.map(({ id }) => slotsIn(db).doc(id));
    due = (await readAll(db, refs)).filter(({ state }) => state === 'open');
  }
}
