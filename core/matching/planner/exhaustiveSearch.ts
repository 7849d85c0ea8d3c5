import { pruneByColouring } from './colouring';
import type { Group, Vertex } from './graph';

function findGroupWith(first: Vertex, options: Set<Vertex>, size: number): Group | undefined {
  if (size === 1) return [first];
  const neighbours = first.neighbours.filter((neighbour) => options.has(neighbour));
  const others = findGroup(neighbours, size - 1);
  return others && [first, ...others];
}

/** A group of this size among the vertices, if there is any. */
export function findGroup(vertices: Vertex[], size: number): Group | undefined {
  const untried = new Set(pruneByColouring(vertices, size));
  for (const first of untried) {
    untried.delete(first);
    const group = findGroupWith(first, untried, size);
    if (group) return group;
  }
  return undefined;
}

/** Groups that share no vertex, and that leave no further group among the rest. */
export function findDisjointGroups(vertices: Vertex[], size: number): Group[] {
  const groups: Group[] = [];
  const untried = new Set(pruneByColouring(vertices, size));
  for (const first of untried) {
    untried.delete(first);
    const group = findGroupWith(first, untried, size);
    if (!group) continue;
    for (const vertex of group) untried.delete(vertex);
    groups.push(group);
  }
  return groups;
}
