import { sortBy } from 'es-toolkit';

import type { Instant } from '@/core/time/types';

import { linkPartners, type Guest } from './fitGraph';
import { candidatesIn, type Candidate, type Pool } from './pool';

function complete(group: Guest[], options: Guest[], size: number): Guest[] | undefined {
  if (group.length === size) return group;
  for (const [index, next] of options.entries()) {
    const rest = options.slice(index + 1).filter((other) => next.partners.includes(other));
    const found = complete([...group, next], rest, size);
    if (found) return found;
  }
  return undefined;
}

/** The groups to book. */
export function planGroups(pool: Pool, now: Instant): Candidate[][] {
  const guests = linkPartners(candidatesIn(pool), now);
  const standing = new Set(
    sortBy(guests, [({ slot }) => slot.date, ({ partners }) => partners.length]),
  );
  const groups: Guest[][] = [];
  for (const guest of standing) {
    const options = guest.partners.filter((partner) => standing.has(partner));
    const group = complete([guest], options, guest.slot.groupSize);
    if (!group) continue;
    groups.push(group);
    group.forEach((seated) => standing.delete(seated));
  }
  return groups;
}
