import { chunkBy, filterAsync } from 'es-toolkit';

import { mealOf, type Candidate } from '@/core/matching/pool';
import { bookGroup } from '@/functions/src/matches/bookGroup';
import type { Backend } from '@/functions/src/platform/backend';

import type { Run } from './run';

/** A failure is kept for the end of the run, so that one bad group stops no other. */
async function tryToBook(backend: Backend, group: Candidate[], run: Run): Promise<boolean> {
  if (backend.now() >= run.deadline) return false;
  try {
    return await bookGroup(backend, group, await run.openBatch());
  } catch (error) {
    run.failures.push(error);
    return false;
  }
}

/** Books meal by meal, in the order of the plan. It returns the groups that it could not book. */
export async function bookGroups(
  backend: Backend,
  groups: Candidate[][],
  run: Run,
): Promise<Candidate[][]> {
  const failsToBook = async (group: Candidate[]) => !(await tryToBook(backend, group, run));
  const unbooked: Candidate[][] = [];
  for (const sameMeal of chunkBy(groups, ([first]) => first && mealOf(first.slot))) {
    unbooked.push(...(await filterAsync(sameMeal, failsToBook, { concurrency: 10 })));
  }
  return unbooked;
}
