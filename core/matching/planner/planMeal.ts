import { compact, sortBy, uniq } from 'es-toolkit';

import { createRandom } from '@/core/random';

import { UndoableAssignment } from './assignment';
import { assignAlongAugmentingPaths } from './augmentingPaths';
import { pruneByColouring } from './colouring';
import { findDisjointGroups } from './exhaustiveSearch';
import { isUnassigned, type Group, type Vertex } from './graph';
import { assignGreedily } from './greedy';
import { searchLocally } from './localSearch';
import { mostSeated, TIE_BREAKERS } from './objectives';

/** Fixed, so that the same pool always gives the same groups. */
const SEED = 1;

const degree = (vertex: Vertex) => vertex.neighbours.length;

/** Groups the candidates of one meal, who all accept the same size of group. */
export function planMeal(graph: Vertex[]): Group[] {
  const size = graph[0]?.groupSize;
  if (!size) return [];

  const vertices = size === 2 ? graph.filter(degree) : pruneByColouring(graph, size);
  const random = createRandom(SEED);
  const assignment = new UndoableAssignment();

  assignGreedily(sortBy(vertices, [degree, 'priority']), assignment, random);

  if (size === 2) assignAlongAugmentingPaths(vertices, assignment);
  else searchLocally(mostSeated, vertices, size, random);

  for (const objective of TIE_BREAKERS) searchLocally(objective, vertices, size, random);

  // Sampling can miss a group, so an exhaustive search comes last.
  for (const group of findDisjointGroups(vertices.filter(isUnassigned), size)) {
    assignment.assign(group);
  }

  return uniq(compact(vertices.map(({ group }) => group)));
}
