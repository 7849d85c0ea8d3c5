import { maxBy } from 'es-toolkit';

const isMissing = (node: string) => node.endsWith('xy');

function longestStretch(nodes: string[]): string[] {
  const stretches: string[][] = [[]];
  for (const node of nodes) {
    if (isMissing(node)) stretches.push([]);
    else stretches.at(-1)?.push(node);
  }
  return maxBy(stretches, ({ length }) => length) ?? [];
}

function nodesToKeep(nodes: string[], tags: string): string[] {
  const present = nodes.filter((node) => !isMissing(node));
  if (present.length === nodes.length) return nodes;
  // A line across the gap would be a road that doesn't exist.
  if (/[T,](highway|railway)=/.test(tags)) return longestStretch(nodes);
  const lostItsSeam = nodes[0] === nodes.at(-1) && present[0] !== present.at(-1);
  return lostItsSeam ? [...present, ...present.slice(0, 1)] : present;
}

/**
 * Some extracts lack the nodes beyond their edge, and osmium drops every way that needs one, whole
 * parks and coasts among them. This trims such a way to what is there. It takes a line of OPL,
 * osmium's text format, where `w7 Tleisure=park Nn1x24.9y60.1,n2xy` lacks its second node.
 */
export function trimCutWay(line: string): string {
  if (!line.startsWith('w')) return line;
  const [id = '', tags = '', nodes = ''] = line.split(' ');
  return `${id} ${tags} N${nodesToKeep(nodes.slice(1).split(','), tags).join(',')}`;
}
