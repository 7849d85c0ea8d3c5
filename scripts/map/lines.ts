import { groupBy, windowed } from 'es-toolkit';

import type { Line, Vertex } from './feature';

export type Segment = [Vertex, Vertex];

export function segmentsOf(line: Line): Segment[] {
  return windowed(line, 2) as Segment[];
}

export function endsOf<Item>(line: Item[]): [Item, Item] {
  const [first, last] = [line[0], line.at(-1)];
  if (first === undefined || last === undefined) throw new Error('An empty line has no ends.');
  return [first, last];
}

/** OpenStreetMap holds a street or a coast in many short ways. This joins them head to tail. */
export function joinLines(lines: Line[]): Line[] {
  const byStart = groupBy(lines, (line) => String(line[0]));
  const ends = new Set(lines.map((line) => String(line.at(-1))));
  const unused = new Set(lines);

  function follow(first: Line): Line {
    const joined = first.slice(0, 1);
    let next: Line | undefined = first;
    while (next) {
      unused.delete(next);
      joined.push(...next.slice(1));
      next = byStart[String(joined.at(-1))]?.find((line) => unused.has(line));
    }
    return joined;
  }

  // Lines that nothing leads into go first. What is left after them are branches and rings.
  const heads = lines.filter((line) => !ends.has(String(line[0])));
  return [...heads, ...lines].flatMap((line) => (unused.has(line) ? [follow(line)] : []));
}
