import { difference, partition, unionBy } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';

import { mayFitAny } from '@/core/matching/nearby';
import { planGroups } from '@/core/matching/planGroups';
import type { Slot } from '@/core/model/slot';
import { SECOND } from '@/core/time/durations';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';

import { bookGroups } from './bookGroups';
import { markChecked } from './markChecked';
import { CALL_LIMITS, readPool } from './readPool';
import { inOneRun, type Run } from './run';

// A member is waiting for the call to return.
const SAVE_BUDGET_MS = 8 * SECOND;

/** How often a run plans again after losing a race, before it leaves the rest to the next sweep. */
const MAX_ROUNDS = 5;

/** The one path of saves and sweeps: reads the due slots' neighbours, plans groups and books them. */
export async function matchSlots(
  backend: Backend,
  due: Slot[],
  run: Run,
  round = 1,
): Promise<void> {
  const { db } = backend;
  const now = backend.now();
  if (due.length === 0 || round > MAX_ROUNDS || now >= run.deadline) return;

  const pool = await readPool(backend, due, run.limits);
  // A read that stopped at its limit may have missed the due slots themselves.
  const slots = pool.isComplete ? pool.slots : unionBy(pool.slots, due, ({ id }) => id);
  const groups = planGroups({ ...pool, slots }, now);
  const unbooked = await bookGroups(backend, groups, run);
  if (!pool.isComplete) return;

  // The later dates of an unbooked group were planned as if it had met, so they are planned again.
  const unbookedIds = new Set(unbooked.flat().map(({ member }) => member.id));
  const affected = slots.filter(({ userId }) => unbookedIds.has(userId));
  const [toReplan, settled] = partition(due, mayFitAny(affected, now));

  const plannedIds = new Set(groups.flat().map(({ slot }) => slot.id));
  const isUnplanned = ({ id }: Slot) => !plannedIds.has(id);
  const remaining = { ...pool, slots: slots.filter(isUnplanned) };
  const booked = difference(groups, unbooked);
  await markChecked(db, settled.filter(isUnplanned), { pool: remaining, booked }, now);

  const refs = toReplan.map(({ id }) => slotsIn(db).doc(id));
  const stillOpen = (await readAll(db, refs)).filter(({ state }) => state === 'open');
  await matchSlots(backend, stillOpen, run, round + 1);
}

/** Saved slots stay due for the sweep, so a failure to match them is logged and the save succeeds. */
export async function matchSavedSlots(backend: Backend, saved: Slot[]): Promise<void> {
  const open = saved.filter(({ state }) => state === 'open');
  const budget = { deadline: backend.now() + SAVE_BUDGET_MS, limits: CALL_LIMITS };
  try {
    await inOneRun(backend, budget, (run) => matchSlots(backend, open, run));
  } catch (error) {
    logError('Matching on save failed.', error);
  }
}
