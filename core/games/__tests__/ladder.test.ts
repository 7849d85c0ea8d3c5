import { countBy, range } from 'es-toolkit';
import * as fc from 'fast-check';

import { descentsOf, drawLadder, SEED_COUNT } from '@/core/games/ladder';
import { layOutLadder } from '@/core/games/ladderLayout';

const SEEDED = { seed: 6, numRuns: 500 };
const SIZE = { width: 350, height: 280 };

function ladderOf(seed, laneCount, playerCount = laneCount) {
  const players = range(playerCount).map((lane) => `member ${lane}`);
  const roles = range(laneCount).map((lane) => `role ${lane}`);
  return drawLadder(seed, players, roles);
}

const anyLadder = fc
  .tuple(fc.nat(SEED_COUNT - 1), fc.integer({ min: 2, max: 4 }), fc.integer({ min: 2, max: 4 }))
  .map(([seed, a, b]) => ladderOf(seed, Math.max(a, b), Math.min(a, b)));

const forAnyLadder = (check) => fc.assert(fc.property(anyLadder, check), SEEDED);

/** Goes down the drawn lines as a finger would, knowing nothing of lanes. */
function followDrawing({ rails, rungs }, start) {
  let x = rails[start].x1;
  for (const { x1, x2 } of rungs.toSorted((a, b) => a.y1 - b.y1)) {
    if (x === x1) x = x2;
    else if (x === x2) x = x1;
  }
  return rails.findIndex((rail) => rail.x1 === x);
}

describe.each([
  [2, 2],
  [3, 6],
  [4, 24],
])('with %i lanes', (lanes, outcomes) => {
  test(`each of the ${outcomes} assignments comes from as many seeds as any other`, () => {
    const seeds = range(987_654_321, 987_654_321 + 100 * outcomes);

    const counts = countBy(seeds, (seed) => JSON.stringify(ladderOf(seed, lanes).assignments));

    expect(Object.values(counts)).toEqual(Array(outcomes).fill(100));
  });

  test('no seeds are left over to favour some of them', () => {
    expect(SEED_COUNT % outcomes).toBe(0);
  });
});

test('following the drawn rungs gives the stored result', () => {
  forAnyLadder((ladder) => {
    const drawing = layOutLadder(ladder, SIZE);
    ladder.assignments.forEach(({ role }, lane) => {
      expect(ladder.roles[followDrawing(drawing, lane)]).toBe(role);
    });
  });
});

test('each coloured trail ends at the foot of the stored role', () => {
  forAnyLadder((ladder) => {
    const { rails, wayFrom } = layOutLadder(ladder, SIZE);
    ladder.assignments.forEach(({ role }, lane) => {
      const { x2: x, y2: y } = rails[ladder.roles.indexOf(role)];
      expect(wayFrom(lane).at(-1)).toMatchObject({ x, y });
    });
  });
});

test('every role is reached once, by a member or by a free lane', () => {
  forAnyLadder((ladder) => {
    const reached = descentsOf(ladder).map(({ role }) => role);
    expect(reached.sort()).toEqual(ladder.roles);
  });
});

test('every gap between lanes has a rung', () => {
  forAnyLadder(({ rungs, roles }) => {
    expect(new Set(rungs)).toEqual(new Set(range(roles.length - 1)));
  });
});

test('a seed always draws the same ladder', () => {
  expect(ladderOf(2027, 4)).toEqual(ladderOf(2027, 4));
});
