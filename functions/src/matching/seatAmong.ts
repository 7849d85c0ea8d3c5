import { chunkBy, filterAsync, flatMapAsync, partition } from 'es-toolkit';

import { fittingAny } from '@/core/matching/nearby';
import { planGroups } from '@/core/matching/planGroups';
import { mealOf, type Candidate } from '@/core/matching/pool';
import type { Slot } from '@/core/model/slot';
import type { Backend } from '@/functions/src/platform/backend';

import type { Run } from './batches';
import { bookGroup } from './bookGroup';
import { readOwners } from './readOwners';

/** A failure is kept for the end of the run, so that one bad group holds up no other. */
async function tryToBook(backend: Backend, group: Candidate[], run: Run): Promise<boolean> {
  if (backend.now() >= run.deadline) return false;
  try {
    return await bookGroup(backend, group, run);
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
  const isMissed = async (group: Candidate[]) => !(await tryToBook(backend, group, run));
  const missed = await flatMapAsync(
    chunkBy(groups, ([first]) => first && mealOf(first.slot)),
    (sameMeal) => filterAsync(sameMeal, isMissed, { concurrency: 10 }),
    { concurrency: 1 },
  );
  return new Set(missed.flat().map(({ member }) => member.id));
}

/**
 * Plans groups for the due slots among those that were found near them, and books them. A due slot
 * is `unsettled` if a group near it fell through, and `leftOpen` if there was no group for it.
 */
export async function seatAmong(backend: Backend, due: Slot[], found: Slot[], run: Run) {
  const lookedAt = backend.now();
  // Every new group holds a due slot, so the owners of slots that fit none need not be read.
  const nearby = found.filter(fittingAny(due, lookedAt));
  const owners = await readOwners(backend, nearby);

  const groups = planGroups({ slots: nearby, ...owners }, lookedAt);
  const missedIds = await bookGroups(backend, groups, run);
  // Their later dates are in doubt too, as those were planned as if they had met.
  const inDoubt = nearby.filter(({ userId }) => missedIds.has(userId));

  const plannedIds = new Set(groups.flat().map(({ slot }) => slot.id));
  const [unsettled, settled] = partition(due, fittingAny(inDoubt, lookedAt));
  const leftOpen = settled.filter(({ id }) => !plannedIds.has(id));
  return { unsettled, leftOpen, meetings: owners.meetings, lookedAt };
}
