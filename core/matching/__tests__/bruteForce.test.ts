import { combinations, difference, intersection, orderBy, sumBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { metresNorth, MONDAY_MORNING } from '@/dev/testing/fixtures';

import { planGroups } from '../planGroups';
import { findDisjointGroups } from '../planner/exhaustiveSearch';
import { buildGraph } from '../planner/graph';
import { candidatesIn } from '../pool';
import { groupFits, pairsIn } from '../rules';
import { person, poolOf, seat } from './people';

const NAMES = [...'abcdefghij'];

const aPerson = fc.record({
  metres: fc.constantFrom(0, 100, 300, 600),
  companyId: fc.constantFrom('acme', 'acme', 'acme', 'globex'),
  team: fc.constantFrom(...'ABCDEFG'),
  tags: fc.subarray(['chess', 'jazz', 'tea']),
  slot: fc.record({
    startTime: fc.constantFrom('11:30', '12:00', '12:15'),
    endTime: fc.constantFrom('12:30', '13:00', '13:30'),
    radiusM: fc.constantFrom(300, 500, 1200, 3000),
    target: fc.constantFrom('company', 'open', 'open'),
  }),
});
const twoNames = fc.shuffledSubarray(NAMES, { minLength: 2, maxLength: 2 });

function smallPools(groupSize) {
  const named = ({ metres, slot, ...user }, i) =>
    person(NAMES[i], { ...user, ...metresNorth(metres) }, { ...slot, groupSize, createdAt: i });
  return fc
    .record({
      people: fc.array(aPerson, { minLength: 5, maxLength: NAMES.length }),
      met: fc.array(twoNames, { maxLength: 25, size: 'max' }),
      blocks: fc.array(twoNames, { maxLength: 3 }),
    })
    .map(({ people, ...history }) => poolOf(people.map(named), history));
}

const fits = (group) => groupFits(group, MONDAY_MORNING);

function everySeating([first, ...rest]) {
  if (!first) return [[]];
  const withFirst = combinations(rest, first.slot.groupSize - 1)
    .map((others) => [first, ...others])
    .filter(fits)
    .flatMap((group) => everySeating(difference(rest, group)).map((more) => [group, ...more]));
  return [...withFirst, ...everySeating(rest)];
}

function scoreOf(groups, pool) {
  const before = new Map(candidatesIn(pool).map(({ member }) => [member.id, member]));
  const pairs = groups.flatMap((group) =>
    pairsIn(group.map(({ member }) => before.get(member.id))),
  );
  return {
    unassigned: pool.slots.length - groups.flat().length,
    repeats: sumBy(pairs, ([a, b]) => a.met.filter((other) => other === b).length ** 2),
    lateness: sumBy(groups.flat(), ({ slot }) => slot.createdAt),
    sharedTags: sumBy(pairs, ([a, b]) => intersection(a.tagKeys, b.tagKeys).length),
  };
}

function bestScoreOf(pool) {
  const scores = everySeating(candidatesIn(pool)).map((groups) => scoreOf(groups, pool));
  const criteria = ['unassigned', 'repeats', 'lateness', 'sharedTags'];
  return orderBy(scores, criteria, ['asc', 'asc', 'asc', 'desc'])[0];
}

describe.each([2, 3, 4])('in small pools for %i', (size) => {
  const assertOfPools = (check) =>
    fc.assert(fc.property(smallPools(size), check), { seed: 7, numRuns: 50 });

  test('every group fits', () => {
    assertOfPools((pool) => {
      expect(planGroups(pool, MONDAY_MORNING).every(fits)).toBe(true);
    });
  });

  test('nobody is in two groups', () => {
    assertOfPools((pool) => {
      const seated = planGroups(pool, MONDAY_MORNING).flat();
      expect(new Set(seated).size).toBe(seated.length);
    });
  });

  test('no other seating is better by the order of preference', () => {
    assertOfPools((pool) => {
      expect(scoreOf(planGroups(pool, MONDAY_MORNING), pool)).toEqual(bestScoreOf(pool));
    });
  });

  test('the order in which slots were read changes nothing', () => {
    assertOfPools((pool) => {
      expect(seat({ ...pool, slots: pool.slots.toReversed() })).toEqual(seat(pool));
    });
  });

  test('the exhaustive search leaves no fitting group unassigned', () => {
    assertOfPools((pool) => {
      const graph = buildGraph(candidatesIn(pool), size, MONDAY_MORNING);
      const unassigned = difference(graph, findDisjointGroups(graph, size).flat());
      expect(combinations(unassigned, size).filter(fits)).toHaveLength(0);
    });
  });
});
