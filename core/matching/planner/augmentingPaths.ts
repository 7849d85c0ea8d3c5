import type { UndoableAssignment } from './assignment';
import { isUnassigned, type Group, type Vertex } from './graph';

/**
 * The new pairs along an augmenting path: `start` takes somebody's partner, that somebody takes
 * another's, and so on, until one of them finds a neighbour that had no partner.
 */
function findAugmentingPath(start: Vertex, deadEnds: Set<Vertex>): Group[] {
  // A breadth-first search whose queue is this map: each vertex that lost its partner, with its path.
  const paths = new Map<Vertex, Group[]>([[start, []]]);

  for (const [single, path] of paths) {
    for (const neighbour of single.neighbours) {
      const displaced = neighbour.group?.find((vertex) => vertex !== neighbour);
      if (displaced && (paths.has(displaced) || deadEnds.has(displaced))) continue;
      if (path.some((pair) => pair.includes(neighbour))) continue;

      const longer = [...path, [single, neighbour]];
      if (!displaced) return longer;
      paths.set(displaced, longer);
    }
  }
  for (const single of paths.keys()) deadEnds.add(single);
  return [];
}

/** For pairs only. Each path seats two more people, and takes nobody's seat. */
export function assignAlongAugmentingPaths(
  vertices: Vertex[],
  assignment: UndoableAssignment,
): void {
  const deadEnds = new Set<Vertex>();
  for (const vertex of vertices) {
    if (!isUnassigned(vertex)) continue;
    for (const pair of findAugmentingPath(vertex, deadEnds)) assignment.assign(pair);
  }
}
