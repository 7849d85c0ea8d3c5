import { sumBy } from 'es-toolkit';

import { isUnassigned, type Group, type Vertex } from './graph';
import type { Objective } from './objectives';

/** Assigns vertices to groups, and remembers enough to score those changes and to undo them. */
export class UndoableAssignment {
  private readonly formed: Group[] = [];
  private readonly dissolved: Group[] = [];
  private readonly moves: { vertex: Vertex; from: Group | null }[] = [];

  /** Forms a group and dissolves its members' earlier ones. It returns who is left without one. */
  assign(group: Group): Vertex[] {
    const affected: Vertex[] = [];
    for (const { group: earlier } of group) {
      if (!earlier) continue;
      this.dissolved.push(earlier);
      this.move(earlier, null);
      affected.push(...earlier);
    }
    this.formed.push(group);
    this.move(group, group);
    return affected.filter(isUnassigned);
  }

  /** Above 0 if the changes are an improvement, by the first objective that they affect. */
  gain(objectives: Objective[]): number {
    for (const { score } of objectives) {
      const gain = sumBy(this.formed, score) - sumBy(this.dissolved, score);
      if (gain !== 0) return gain;
    }
    return 0;
  }

  movedVertices(): Vertex[] {
    return this.moves.map(({ vertex }) => vertex);
  }

  undo(): void {
    for (const { vertex, from } of this.moves.reverse()) vertex.group = from;
  }

  private move(vertices: Vertex[], group: Group | null): void {
    for (const vertex of vertices) {
      this.moves.push({ vertex, from: vertex.group });
      vertex.group = group;
    }
  }
}
