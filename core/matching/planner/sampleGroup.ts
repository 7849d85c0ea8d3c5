import { haveMet } from '@/core/matching/rules';
import type { Random } from '@/core/random';

import { isUnassigned, type Group, type Vertex } from './graph';

/** In a large pool, a sample of the options is as good as all of them. */
const MAX_OPTIONS = 40;

function sampleOptions(options: Vertex[], random: Random): Vertex[] {
  if (options.length <= MAX_OPTIONS) return options;
  return Array.from({ length: MAX_OPTIONS }, () => random.pick(options));
}

/** Keeps only the better options four times in five, so that every group stays possible. */
function prefer(options: Vertex[], isBetter: (option: Vertex) => boolean, random: Random) {
  const better = random.below(5) === 0 ? [] : options.filter(isBetter);
  return better.length > 0 ? better : options;
}

function dissolvesNoOtherGroup(members: Vertex[]) {
  return (option: Vertex) =>
    isUnassigned(option) || members.some(({ group }) => group === option.group);
}

function isNewToAll(members: Vertex[]) {
  return (option: Vertex) => !members.some(({ member }) => haveMet(member, option.member));
}

function sampleNextMember(members: Vertex[], options: Vertex[], random: Random): Vertex {
  const cheapest =
    members.length === 1 ? options : prefer(options, dissolvesNoOtherGroup(members), random);
  return random.pick(prefer(cheapest, isNewToAll(members), random));
}

/** A random group of a vertex and some of these neighbours. It can miss a group that exists. */
export function sampleGroup(
  vertex: Vertex,
  neighbours: Vertex[],
  random: Random,
): Group | undefined {
  const members = [vertex];
  let options = sampleOptions(neighbours, random);
  while (options.length > 0) {
    const next = sampleNextMember(members, options, random);
    members.push(next);
    if (members.length === vertex.groupSize) return members;
    options = options.filter((option) => next.neighbours.includes(option));
  }
  return undefined;
}
