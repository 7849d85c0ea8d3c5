import type { Random } from '@/core/random';

import type { UndoableAssignment } from './assignment';
import { isUnassigned, type Vertex } from './graph';
import { sampleGroup } from './sampleGroup';

/** Tries to group each vertex, in this order, with neighbours that have no group yet. */
export function assignGreedily(
  vertices: Vertex[],
  assignment: UndoableAssignment,
  random: Random,
): void {
  for (const vertex of vertices) {
    if (!isUnassigned(vertex)) continue;
    const group = sampleGroup(vertex, vertex.neighbours.filter(isUnassigned), random);
    if (group) assignment.assign(group);
  }
}
