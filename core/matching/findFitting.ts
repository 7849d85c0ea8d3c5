import type { Instant } from '@/core/time/types';

import type { Candidate } from './pool';
import { pairFits } from './rules';

/**
 * Sorts the options into camps whose members don't fit each other, as teammates don't. A group
 * takes at most one from each, so too few camps rule it out without trying every combination.
 */
function hasCamps(options: Candidate[], needed: number, now: Instant): boolean {
  const camps: Candidate[][] = [];
  for (const option of options) {
    const camp = camps.find((others) => !others.some((other) => pairFits(option, other, now)));
    if (camp) camp.push(option);
    else camps.push([option]);
    if (camps.length >= needed) return true;
  }
  return false;
}

/** The earliest `count` of the options that all fit each other, if there are so many. */
export function findFitting<Option extends Candidate>(
  options: Option[],
  count: number,
  now: Instant,
): Option[] | undefined {
  if (count === 0) return [];
  if (!hasCamps(options, count, now)) return undefined;

  for (const [index, first] of options.entries()) {
    const later = options.slice(index + 1).filter((other) => pairFits(first, other, now));
    const rest = findFitting(later, count - 1, now);
    if (rest) return [first, ...rest];
  }
  return undefined;
}
