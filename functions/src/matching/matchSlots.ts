import { partition } from 'es-toolkit';
import { error as logError } from 'firebase-functions/logger';

import { fittingAny } from '@/core/matching/nearby';
import { planGroups } from '@/core/matching/planGroups';
import type { Slot } from '@/core/model/slot';
import { SECOND } from '@/core/time/durations';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';

import { bookGroups } from './bookGroups';
import { markChecked } from './markChecked';
import { readOwners } from './readOwners';
import { readSlotsNear } from './readSlotsNear';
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

  // Every new group holds a due slot, so the owners of slots that fit none need not be read.
  const neighbours = (await readSlotsNear(db, due)).filter(fittingAny(due, now));
  const owners = await readOwners(backend, neighbours);
  const groups = planGroups({ slots: neighbours, ...owners }, now);
  const unbooked = await bookGroups(backend, groups, run);

  // The later dates of an unbooked group were planned as if it had met, so they are planned again.
  const unbookedIds = new Set(unbooked.flat().map(({ member }) => member.id));
  const affected = neighbours.filter(({ userId }) => unbookedIds.has(userId));
  const [toReplan, settled] = partition(due, fittingAny(affected, now));

  const plannedIds = new Set(groups.flat().map(({ slot }) => slot.id));
  const unmatched = settled.filter(({ id }) => !plannedIds.has(id));
  await markChecked(backend, unmatched, { meetings: owners.meetings, checkedAt: now });

  const refs = toReplan.map(({ id }) => slotsIn(db).doc(id));
  const stillOpen = (await readAll(db, refs)).filter(({ state }) => state === 'open');
  await matchSlots(backend, stillOpen, run, round + 1);
}

/** Saved slots stay due for the sweep, so a failure to match them is logged and the save succeeds. */
export async function matchSavedSlots(backend: Backend, saved: Slot[]): Promise<void> {
  const open = saved.filter(({ state }) => state === 'open');
  try {
    await inOneRun(backend, SAVE_BUDGET_MS, (run) => matchSlots(backend, open, run));
  } catch (error) {
    logError('Matching on save failed.', error);
  }
}
