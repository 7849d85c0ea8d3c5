import type { Ladder } from '@/core/model/games';

import { laneAfter } from './ladder';

/** A corner of a way down, with how far along the way it is. */
export type Waypoint = { x: number; y: number; distance: number };

/** Two ways cross each rung. Each keeps this far to its own side, so that both stay visible. */
const PASSING_GAP = 2;

/** Where the parts of a ladder lie in a drawing of this size. */
export function layOutLadder(
  { roles, rungs }: Pick<Ladder, 'roles' | 'rungs'>,
  { width, height }: { width: number; height: number },
) {
  const xOf = (lane: number) => ((lane + 0.5) * width) / roles.length;
  const yOf = (row: number) => ((row + 1) * height) / (rungs.length + 2);

  function wayFrom(start: number): Waypoint[] {
    let lane = start;
    let here = { x: xOf(lane), y: 0, distance: 0 };
    const way = [here];

    function goTo(x: number, y: number) {
      here = { x, y, distance: here.distance + Math.hypot(x - here.x, y - here.y) };
      way.push(here);
    }

    rungs.forEach((rung, row) => {
      const next = laneAfter(lane, rung);
      if (next === lane) return;
      const y = yOf(row) + (lane - next) * PASSING_GAP;
      goTo(xOf(lane), y);
      goTo(xOf(next), y);
      lane = next;
    });
    goTo(xOf(lane), height);
    return way;
  }

  return {
    rails: roles.map((_, lane) => ({ x1: xOf(lane), y1: 0, x2: xOf(lane), y2: height })),
    rungs: rungs.map((rung, row) => ({
      x1: xOf(rung),
      y1: yOf(row),
      x2: xOf(rung + 1),
      y2: yOf(row),
    })),
    wayFrom,
  };
}
