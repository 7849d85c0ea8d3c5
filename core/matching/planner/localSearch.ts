import { sumBy } from 'es-toolkit';

import type { Random } from '@/core/random';

import { UndoableAssignment } from './assignment';
import { isUnassigned, type Vertex } from './graph';
import { assignGreedily } from './greedy';
import { OBJECTIVES, type Objective } from './objectives';
import { sampleGroup } from './sampleGroup';

/** How many groups one move may form before it is undone. */
const MAX_STEPS = 8;

/**
 * Gives a vertex a new group, then one of those that it displaced, and so on. It stops as soon as
 * the plan is no worse than before, as an equal plan can lead to a better one. It returns who moved.
 */
function tryMove(start: Vertex, objectives: Objective[], random: Random): Vertex[] {
  const assignment = new UndoableAssignment();
  let waiting = [start];

  for (let step = 0; step < MAX_STEPS && waiting.length > 0; step++) {
    const vertex = random.pick(waiting);
    const group = sampleGroup(vertex, vertex.neighbours, random);
    if (!group) continue;

    const displaced = assignment.assign(group);
    assignGreedily(displaced, assignment, random);
    if (assignment.gain(objectives) >= 0) return assignment.movedVertices();
    waiting = [...waiting, ...displaced].filter(isUnassigned);
  }
  assignment.undo();
  return [];
}

/** A count and not a time, so that the result is the same on every machine. */
function countTries(objective: Objective, vertices: Vertex[], startCount: number): number {
  // A small pool is cheap to search thoroughly.
  const forAnyPool = Math.min(30 * vertices.length, 1000);
  // More tries than there are seats would only compete for the same seats.
  const seatCount = sumBy(vertices, (vertex) => (isUnassigned(vertex) ? 0 : 1));
  return forAnyPool + objective.tries * Math.min(startCount, seatCount);
}

/** A vertex that is grouped with all its neighbours has no other group to try. */
function hasAlternative({ group, neighbours }: Vertex): boolean {
  return group === null || neighbours.length >= group.length;
}

/** Improves the plan for one objective, at no cost to the objectives before it. */
export function searchLocally(
  objective: Objective,
  vertices: Vertex[],
  size: number,
  random: Random,
): void {
  const objectives = OBJECTIVES.slice(0, OBJECTIVES.indexOf(objective) + 1);
  const isWorthMoving = (vertex: Vertex) => hasAlternative(vertex) && objective.couldGain(vertex);
  let starts = vertices.filter(isWorthMoving);
  let triesLeft = (size - 1) * countTries(objective, vertices, starts.length);

  while (starts.length > 0) {
    const involved = new Set<Vertex>();
    for (const start of starts) {
      if (triesLeft-- === 0) return;
      involved.add(start);
      for (const moved of tryMove(start, objectives, random)) involved.add(moved);
    }
    starts = [...involved].filter(isWorthMoving);
  }
}
