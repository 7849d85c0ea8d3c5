import type { Slot } from '@/core/model/slot';
import { SECOND } from '@/core/time/durations';
import type { Backend } from '@/functions/src/platform/backend';

import { inOneRun } from './batches';
import { matchAround } from './matchAround';

// A member is waiting for the call to return.
const TIME_BUDGET = 8 * SECOND;

/** Books what groups it can around open slots, which are given exactly as they were just stored. */
export function matchSlots(backend: Backend, slots: Slot[]): Promise<void> {
  return inOneRun(backend, TIME_BUDGET, (run) => matchAround(backend, slots, run));
}
