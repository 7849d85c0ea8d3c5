import { groupBy, orderBy } from 'es-toolkit';

import type { Vertex } from './graph';

/**
 * Drops the vertices that can't be in any group of this size.
 *
 * It colours the graph so that no two neighbours share a colour. A group needs a different colour
 * for each member, so three colours rule out a group of four without any search.
 */
export function pruneByColouring(vertices: Vertex[], size: number): Vertex[] {
  if (size === 1) return vertices;

  const colours = new Map<Vertex, number>();
  function coloursAround({ neighbours }: Vertex): Set<number> {
    const around = new Set<number>();
    for (const neighbour of neighbours) {
      const colour = colours.get(neighbour);
      if (colour !== undefined) around.add(colour);
    }
    return around;
  }

  // Team by team, the largest first, which needs no more colours than there are teams.
  const teams = groupBy(vertices, ({ member }) => `${member.companyId} ${member.teamKey}`);
  for (const vertex of orderBy(Object.values(teams), ['length'], ['desc']).flat()) {
    const taken = coloursAround(vertex);
    let colour = 0;
    while (taken.has(colour)) colour++;
    colours.set(vertex, colour);
  }
  return vertices.filter((vertex) => coloursAround(vertex).size >= size - 1);
}
