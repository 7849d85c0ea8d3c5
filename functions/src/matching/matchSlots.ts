import { unionBy } from 'es-toolkit';

import type { Slot } from '@/core/model/slot';
import { SECOND } from '@/core/time/durations';
import type { Backend } from '@/functions/src/platform/backend';

import { inOneRun } from './batches';
import { matchAround } from './matchAround';
import { seatAmong } from './seatAmong';

// A member is waiting for the call to return.
const TIME_BUDGET = 8 * SECOND;

/**
 * Books what groups it can around open slots, which are given exactly as they were just stored.
 *
 * It starts with any `glimpse` of their neighbours that was taken meanwhile. That can lack a slot
 * from the same moment, so what it leaves open still gets a full look.
 */
export function matchSlots(backend: Backend, slots: Slot[], glimpse: Slot[] = []): Promise<void> {
  return inOneRun(backend, TIME_BUDGET, async (run) => {
    if (glimpse.length === 0) return matchAround(backend, slots, run);

    const found = unionBy(slots, glimpse, ({ id }) => id);
    const { unsettled, leftOpen } = await seatAmong(backend, slots, found, run);
    return matchAround(backend, [...unsettled, ...leftOpen], run);
  });
}
