import { memoize, sortBy } from 'es-toolkit';

import { nearbyFinder } from '@/core/matching/nearby';
import type { Candidate } from '@/core/matching/pool';
import { pairFits } from '@/core/matching/rules';
import type { Instant } from '@/core/time/types';

/** A candidate in the graph of one meal and group size, whose edges join the candidates who fit each other. */
export type Vertex = Candidate & {
  groupSize: number;
  /** From 0, which is the first to get a seat. */
  priority: number;
  neighbours: Vertex[];
  group: Group | null;
};

/** A full group whose candidates all fit each other. */
export type Group = Vertex[];

export const isUnassigned = (vertex: Vertex) => vertex.group === null;

/** Whoever last went unmatched comes first, then whoever has waited longest. */
function sortByPriority(candidates: Candidate[]): Candidate[] {
  return sortBy(candidates, [
    ({ member }) => member.leftOutAt === null,
    ({ slot }) => slot.createdAt,
    ({ slot }) => slot.id,
  ]);
}

function hasSmallerRadius(a: Vertex, b: Vertex): boolean {
  if (a.slot.radiusM === b.slot.radiusM) return a.priority < b.priority;
  return a.slot.radiusM < b.slot.radiusM;
}

export function buildGraph(candidates: Candidate[], groupSize: number, now: Instant): Vertex[] {
  // Copied from south to north, so that neighbours also lie close together in memory.
  const vertices = sortByPriority(candidates)
    .map(({ slot, member }, priority) => ({ slot, member, priority, lat: slot.lat }))
    .sort((a, b) => a.lat - b.lat)
    .map(({ slot, member, priority }): Vertex => ({
      slot: { ...slot },
      member,
      groupSize,
      priority,
      neighbours: [],
      group: null,
    }));

  // A pair is found from the side of its smaller radius, so a wide search skips the many narrow slots.
  const finderFromKm = memoize((km: number) =>
    nearbyFinder(vertices.filter(({ slot }) => slot.radiusM >= km * 1000)),
  );

  for (const vertex of vertices) {
    const findNearby = finderFromKm(Math.floor(vertex.slot.radiusM / 1000));
    for (const other of findNearby(vertex.slot)) {
      if (hasSmallerRadius(vertex, other) && pairFits(vertex, other, now)) {
        vertex.neighbours.push(other);
        other.neighbours.push(vertex);
      }
    }
  }
  return vertices;
}
