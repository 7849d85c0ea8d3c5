import { range, without } from 'es-toolkit';

import { aDistrict } from '@/bench/matching/generatePool';
import { person, poolOf, seat } from '@/core/matching/__tests__/people';
import { replay } from '@/scripts/pools/replay';

// The best results are those that bench/suites/matchingQuality.ts records as proven.
const countSeated = (district) =>
  replay({ ...aDistrict(district), recentlyMet: [] }).groups.flat().length;

test('augmenting paths seat the proven best of a district of pairs', () => {
  expect(countSeated({ seed: 1, slots: 1000, groupSizes: [2] })).toBe(936);
});

test('local search seats the proven best of a district of threes', () => {
  expect(countSeated({ seed: 11, slots: 300, groupSizes: [3] })).toBe(237);
});

test('exhaustive search finds the one group among 1,500 people who fit only one of its members', () => {
  const trio = ['ann', 'bo', 'cy'];
  const others = range(1500).map((index) => `other${index}`);
  const blocks = others.flatMap((name, index) =>
    without(trio, trio[index % 3]).map((blocked) => [name, blocked]),
  );
  const people = [
    ...trio.map((name) => person(name, {}, { groupSize: 3 })),
    ...others.map((name) => person(name, { team: 'Sales' }, { groupSize: 3 })),
  ];

  expect(seat(poolOf(people, { blocks, met: [trio] }))).toEqual(['ann bo cy']);
});
