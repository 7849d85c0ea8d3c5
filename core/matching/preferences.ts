import { sumBy } from 'es-toolkit';

import { isStanding, type Guest, type Table } from './guests';
import type { Member } from './pool';
import { haveMet } from './rules';

export type Preference = {
  /** The higher the sum over all tables, the better the seating. */
  score: (table: Table) => number;
  /** Whether a reshuffle around this guest might raise that sum. */
  couldGain: (guest: Guest) => boolean;
  /** How many reshuffles each such guest is worth. */
  tries: number;
};

function sumOverPairs(table: Table, count: (a: Member, b: Member) => number): number {
  let sum = 0;
  for (const a of table) {
    for (const b of table) if (a.place < b.place) sum += count(a.member, b.member);
  }
  return sum;
}

const repeatsAt = (table: Table) => sumOverPairs(table, (a, b) => (haveMet(a, b) ? 1 : 0));

export const mostSeated: Preference = {
  score: (table) => table.length,
  couldGain: isStanding,
  tries: 30,
};

const fewestRepeats: Preference = {
  score: (table) => -repeatsAt(table),
  couldGain: ({ table }) => table === null || repeatsAt(table) > 0,
  tries: 15,
};

const firstInQueue: Preference = {
  score: (table) => -sumBy(table, ({ place }) => place),
  couldGain: isStanding,
  tries: 5,
};

const sharedInterests: Preference = {
  score: (table) =>
    sumOverPairs(table, (a, b) => a.tagKeys.filter((tag) => b.tagKeys.includes(tag)).length),
  couldGain: ({ member }) => member.tagKeys.length > 0,
  tries: 2,
};

export const TIE_BREAKERS = [fewestRepeats, firstInQueue, sharedInterests];

/** Each one only breaks the ties of those before it. */
export const PREFERENCES = [mostSeated, ...TIE_BREAKERS];
