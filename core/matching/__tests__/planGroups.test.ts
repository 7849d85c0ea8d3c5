import { range } from 'es-toolkit';

import { metresNorth } from '@/dev/testing/fixtures';

import { person, poolOf, seat } from './people';

test('seats everybody, even if that repeats a pair', () => {
  const inARow = ['ann', 'bo', 'cy', 'di'].map((name, i) => person(name, metresNorth(400 * i)));

  expect(seat(poolOf(inARow, { met: [['ann', 'bo']] }))).toEqual(['ann bo', 'cy di']);
});

test('seats a whole street of offices of three, where each reaches only the next', () => {
  const street = range(300).map((i) => person(`p${i}`, metresNorth(400 * (i % 100))));

  expect(seat(poolOf(street))).toHaveLength(150);
});

describe('with one seat for two teammates', () => {
  const rivals = (later) => [
    person('kim', { tags: ['Climbing'] }),
    person('earlier', { team: 'Design' }, { createdAt: 1 }),
    person('later', { team: 'Design', ...later }, { createdAt: 2 }),
  ];

  test('somebody new goes before one who was left out', () => {
    const pool = poolOf(rivals({ leftOutAt: 1 }), { met: [['kim', 'later']] });

    expect(seat(pool)).toEqual(['earlier kim']);
  });

  test('one who was left out goes before the longer wait', () => {
    expect(seat(poolOf(rivals({ leftOutAt: 1 })))).toEqual(['kim later']);
  });

  test('the longer wait goes before a shared interest', () => {
    expect(seat(poolOf(rivals({ tags: ['Climbing'] })))).toEqual(['earlier kim']);
  });
});

test('pairs by shared interests when all else is equal', () => {
  const interests = { ann: 'Chess', bo: 'Jazz', cy: 'jazz', di: 'chess' };
  const people = Object.entries(interests).map(([name, tag]) => person(name, { tags: [tag] }));

  expect(seat(poolOf(people))).toEqual(['ann di', 'bo cy']);
});

describe('over several dates in one run', () => {
  const dates = ['2027-01-13', '2027-01-14', '2027-01-15'];
  const everyDate = (names, fields = {}) =>
    names.flatMap((name) =>
      dates.map((date) => person(name, {}, { id: `${name} ${date}`, date, ...fields })),
    );

  test('four people meet in six different pairs', () => {
    expect(new Set(seat(poolOf(everyDate(['ann', 'bo', 'cy', 'di'])))).size).toBe(6);
  });

  test('two who wait for someone new meet only once', () => {
    expect(seat(poolOf(everyDate(['ann', 'bo'], { waitsForNew: true })))).toEqual(['ann bo']);
  });
});

describe('a crowd that wants tables for four', () => {
  const crowd = (userFields) =>
    range(200).map((i) => person(`p${i}`, userFields(i), { groupSize: 4 }));

  test('gets none from three teams', () => {
    expect(seat(poolOf(crowd((i) => ({ team: `Team ${i % 3}` }))))).toEqual([]);
  });

  test('gets none from four teams of which two are out of each other’s reach', () => {
    const people = crowd((i) => ({
      team: `Team ${i % 4}`,
      ...metresNorth([0, 0, 400, -400][i % 4]),
    }));

    expect(seat(poolOf(people))).toEqual([]);
  });

  test('gets one for each member of a small fourth team', () => {
    const people = crowd((i) => ({ team: i < 5 ? 'Legal' : `Team ${i % 3}` }));

    expect(seat(poolOf(people))).toHaveLength(5);
  });
});

test('among people who have met, it picks those who have met least often', () => {
  const people = [
    person('kim'),
    person('often', { team: 'Design' }, { createdAt: 0 }),
    person('once', { team: 'Design' }),
  ];
  const met = [
    ['kim', 'often'],
    ['kim', 'often'],
    ['kim', 'once'],
  ];

  expect(seat(poolOf(people, { met }))).toEqual(['kim once']);
});

test('after the cut-off, larger groups are formed first', () => {
  const people = range(6).map((i) => person(`p${i}`, {}, { groupSize: 4, smallestGroup: 2 }));

  expect(seat(poolOf(people)).map((group) => group.split(' ').length)).toEqual([4, 2]);
});
