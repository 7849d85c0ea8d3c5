import { sumBy } from 'es-toolkit';

import type { Member } from '@/core/matching/pool';

import { isUnassigned, type Group, type Vertex } from './graph';

export type Objective = {
  /** The higher the sum over all groups, the better the plan. */
  score: (group: Group) => number;
  /** Whether moving this vertex might raise that sum. */
  couldGain: (vertex: Vertex) => boolean;
  /** How many moves the local search tries for each such vertex. */
  tries: number;
};

function sumOverPairs(group: Group, count: (a: Member, b: Member) => number): number {
  let sum = 0;
  for (const a of group) {
    for (const b of group) if (a.priority < b.priority) sum += count(a.member, b.member);
  }
  return sum;
}

function countMeetings(a: Member, b: Member): number {
  let count = 0;
  for (const other of a.met) if (other === b) count++;
  return count;
}

/** Squared, so that one pair's third meal weighs more than two pairs' second. */
const familiarity = (group: Group) => sumOverPairs(group, (a, b) => countMeetings(a, b) ** 2);

export const mostSeated: Objective = {
  score: (group) => group.length,
  couldGain: isUnassigned,
  tries: 30,
};

const leastFamiliar: Objective = {
  score: (group) => -familiarity(group),
  couldGain: ({ group }) => group === null || familiarity(group) > 0,
  tries: 15,
};

const highestPriority: Objective = {
  score: (group) => -sumBy(group, ({ priority }) => priority),
  couldGain: isUnassigned,
  tries: 5,
};

const sharedInterests: Objective = {
  score: (group) =>
    sumOverPairs(group, (a, b) => a.tagKeys.filter((tag) => b.tagKeys.includes(tag)).length),
  couldGain: ({ member }) => member.tagKeys.length > 0,
  tries: 2,
};

export const TIE_BREAKERS = [leastFamiliar, highestPriority, sharedInterests];

/** Each one only breaks the ties of those before it. */
export const OBJECTIVES = [mostSeated, ...TIE_BREAKERS];
