import { invariant, range } from 'es-toolkit';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { Ladder } from '@/core/model/games';

/** Seeds lie below this. It divides by 2, 6 and 24, so each order of the lanes has as many. */
export const SEED_COUNT = 24 * 2 ** 26;

const DECOY_RUNGS = 6;

/** An order of 0 to `size` - 1. Consecutive values of `n` go through every order in turn. */
function nthOrder(n: number, size: number): number[] {
  if (size === 0) return [];
  const order = nthOrder(Math.floor(n / size), size - 1);
  order.splice(n % size, 0, size - 1);
  return order;
}

/** Where somebody on this lane is once they are past this rung. */
export function laneAfter(lane: number, rung: number): number {
  if (lane === rung) return lane + 1;
  return lane === rung + 1 ? rung : lane;
}

function endOfLane(lane: number, rungs: number[]): number {
  return rungs.reduce(laneAfter, lane);
}

/** Rungs that only make the way hard to foresee, spread evenly over the gaps between lanes. */
function decoyRungs(seed: number, gaps: number): number[] {
  const random = xoroshiro128plus(seed);
  return range(DECOY_RUNGS / gaps).flatMap(() => nthOrder(uniformInt(random, 0, 23), gaps));
}

/**
 * Random rungs favour the lanes near the start. So the seed first picks who arrives where, and
 * after the decoys come the rungs that take each of them there, filling the lanes' ends from the left.
 */
function drawRungs(seed: number, laneCount: number): number[] {
  const rungs = decoyRungs(seed, laneCount - 1);
  nthOrder(seed, laneCount).forEach((start, foot) => {
    rungs.push(...range(foot, endOfLane(start, rungs)).reverse());
  });
  return rungs;
}

export function drawLadder(seed: number, playerIds: string[], roles: string[]) {
  const rungs = drawRungs(seed, roles.length);
  const assignments = playerIds.map((userId, lane) => ({
    userId,
    role: roleFrom(lane, { roles, rungs }),
  }));
  return { roles, rungs, assignments };
}

function roleFrom(lane: number, { roles, rungs }: Pick<Ladder, 'roles' | 'rungs'>): string {
  const role = roles[endOfLane(lane, rungs)];
  invariant(role !== undefined, 'A ladder needs a role for each lane.');
  return role;
}

/** Where each lane leads, the free ones too. */
export function descentsOf(ladder: Ladder) {
  return range(ladder.roles.length).map((start) => ({
    start,
    end: endOfLane(start, ladder.rungs),
    role: roleFrom(start, ladder),
  }));
}
