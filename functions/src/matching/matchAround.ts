import { chunkBy, filterAsync, flatMapAsync, partition } from 'es-toolkit';

import { fittingAny } from '@/core/matching/nearby';
import { planGroups } from '@/core/matching/planGroups';
import { mealOf, type Candidate } from '@/core/matching/pool';
import type { Slot } from '@/core/model/slot';
import type { Backend } from '@/functions/src/platform/backend';
import { slotsIn } from '@/functions/src/platform/collections';
import { readAll } from '@/functions/src/platform/documents';

import { openBatch, type Run } from './batches';
import { bookGroup } from './bookGroup';
import { markLookedAt } from './markLookedAt';
import { readSlotsNear, readOwners } from './readPool';

/** How often a run plans again after losing a race. What is still unsettled is left to the sweep. */
const MAX_ROUNDS = 5;

/** A failure is kept for the end of the run, so that one bad group holds up no other. */
async function tryToBook(backend: Backend, group: Candidate[], run: Run): Promise<boolean> {
  if (backend.now() >= run.deadline) return false;
  try {
    return await bookGroup(backend, group, run.batchId);
  } catch (error) {
    run.failures.push(error);
    return false;
  }
}

/**
 * Books meal by meal, by date, so that a pair has one first meeting. It returns the ids of the
 * members whose group fell through.
 */
async function bookGroups(backend: Backend, groups: Candidate[][], run: Run): Promise<Set<string>> {
  if (groups.length > 0) await openBatch(backend, run);
  const isMissed = async (group: Candidate[]) => !(await tryToBook(backend, group, run));
  const missed = await flatMapAsync(
    chunkBy(groups, ([first]) => first && mealOf(first.slot)),
    (sameMeal) => filterAsync(sameMeal, isMissed, { concurrency: 10 }),
    { concurrency: 1 },
  );
  return new Set(missed.flat().map(({ member }) => member.id));
}

/** Returns the due slots that are unsettled, as a group that was planned near them fell through. */
async function matchOnce(backend: Backend, due: Slot[], run: Run): Promise<Slot[]> {
  const lookedAt = backend.now();
  // Every new group holds a due slot, so the owners of slots that fit none need not be read.
  const nearby = (await readSlotsNear(backend.db, due)).filter(fittingAny(due, lookedAt));
  const owners = await readOwners(backend, nearby);

  const groups = planGroups({ slots: nearby, ...owners }, lookedAt);
  const missedIds = await bookGroups(backend, groups, run);
  // Their later dates are in doubt too, as those were planned as if they had met.
  const inDoubt = nearby.filter(({ userId }) => missedIds.has(userId));

  const plannedIds = new Set(groups.flat().map(({ slot }) => slot.id));
  const [unsettled, settled] = partition(due, fittingAny(inDoubt, lookedAt));
  const leftOpen = settled.filter(({ id }) => !plannedIds.has(id));
  await markLookedAt(backend, leftOpen, { meetings: owners.meetings, lookedAt });
  return unsettled;
}

/** The one path of saves and sweeps: reads what is near the due slots, plans groups and books them. */
export async function matchAround(backend: Backend, slots: Slot[], run: Run): Promise<void> {
  const { db, now } = backend;
  let due = slots;
  for (let round = 0; round < MAX_ROUNDS && due.length > 0 && now() < run.deadline; round++) {
    const unsettled = await matchOnce(backend, due, run);
    const refs = unsettled.map(({ id }) => slotsIn(db).doc(id));
    due = (await readAll(db, refs)).filter(({ state }) => state === 'open');
  }
}
