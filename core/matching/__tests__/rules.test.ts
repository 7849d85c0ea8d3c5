import { MINUTE } from '@/core/time/durations';
import { instantAt } from '@/core/time/zones';
import { HELSINKI_ZONE, metresNorth, MONDAY, MONDAY_MORNING } from '@/dev/testing/fixtures';

import { candidatesIn } from '../pool';
import { groupFits, sharedWindow } from '../rules';
import { person, poolOf } from './people';

const mondayAt = (time) => instantAt(MONDAY, time, HELSINKI_ZONE);

function fit(people, { now = MONDAY_MORNING, ...history } = {}) {
  return groupFits(candidatesIn(poolOf(people, history)), now);
}

test.each([
  ['300 m away', metresNorth(300), {}],
  ['just inside the radius', metresNorth(499.9), {}],
  ['with 30 minutes in common', {}, { startTime: '12:30', endTime: '14:00' }],
  ['who is open to other companies', {}, { target: 'open' }],
])('a lunch slot fits a colleague %s', (_, user, slot) => {
  expect(fit([person('kim'), person('lee', user, slot)])).toBe(true);
});

test.each([
  ['on another date', {}, { date: '2027-01-12' }],
  ['who wants coffee', {}, { kind: 'coffee' }],
  ['who wants a larger group', {}, { groupSize: 3 }],
  ['with 15 minutes in common', {}, { startTime: '12:45', endTime: '14:00' }],
  ['just outside the smaller radius', metresNorth(500.1), { radiusM: 3000 }],
  ['whose own radius is too small', metresNorth(300), { radiusM: 200 }],
  ['at another company, even an open one', { companyId: 'globex' }, { target: 'open' }],
])('a lunch slot does not fit somebody %s', (_, user, slot) => {
  expect(fit([person('kim'), person('lee', user, slot)])).toBe(false);
});

test('15 minutes in common are enough for coffee', () => {
  const late = { kind: 'coffee', startTime: '12:45', endTime: '14:00' };

  expect(fit([person('kim', {}, { kind: 'coffee' }), person('lee', {}, late)])).toBe(true);
});

test.each(['café ops', ' CAFÉ  Ops ', 'Cafe\u0301 Ops'])('"%s" is the team "Café Ops"', (team) => {
  expect(fit([person('kim', { team: 'Café Ops' }), person('lee', { team })])).toBe(false);
});

test('open slots fit across companies, whatever their teams are called', () => {
  const kim = person('kim', { team: 'Design' }, { target: 'open' });
  const lee = person('lee', { team: 'Design', companyId: 'globex' }, { target: 'open' });

  expect(fit([kim, lee])).toBe(true);
});

test.each([
  ['kim', 'lee'],
  ['lee', 'kim'],
])('a block by %s keeps them from %s', (...block) => {
  expect(fit([person('kim'), person('lee')], { blocks: [block] })).toBe(false);
});

test.each([
  ['kim', MONDAY, false],
  ['lee', MONDAY, false],
  ['kim', '2027-01-12', true],
])(
  'after %s cancelled their match for %s, the two fit on Monday: %s',
  (cancelledBy, date, fits) => {
    const cancellations = [{ memberIds: ['kim', 'lee'], cancelledBy, date }];

    expect(fit([person('kim'), person('lee')], { cancellations })).toBe(fits);
  },
);

describe('a group of three', () => {
  const forThree = (name, metres) => person(name, metresNorth(metres), { groupSize: 3 });

  test('needs every pair to fit', () => {
    expect(fit([forThree('ann', 0), forThree('bo', 400), forThree('cy', -400)])).toBe(false);
  });

  test('is never shrunk', () => {
    expect(fit([forThree('ann', 0), forThree('bo', 0)])).toBe(false);
  });
});

describe('on the day itself', () => {
  const people = [person('kim'), person('lee')];

  test('the shared window starts at the next quarter-hour', () => {
    const { startsAt } = sharedWindow(poolOf(people).slots, mondayAt('12:01'));

    expect(startsAt).toBe(mondayAt('12:15'));
  });

  test.each([
    ['12:30', true],
    ['12:31', false],
  ])('at %s, enough of the overlap is left: %s', (time, isEnough) => {
    expect(fit(people, { now: mondayAt(time) })).toBe(isEnough);
  });
});

describe('waiting for someone new', () => {
  const date = '2027-01-12';
  const people = [person('kim', {}, { date }), person('lee', {}, { date, waitsForNew: true })];
  const met = [['kim', 'lee']];

  test('passes over somebody met', () => {
    expect(fit(people, { met, now: mondayAt('15:00') - MINUTE })).toBe(false);
  });

  test('ends at 15:00 on the weekday before', () => {
    expect(fit(people, { met, now: mondayAt('15:00') })).toBe(true);
  });

  test('passes over somebody who has cancelled for another date', () => {
    const cancellations = [{ memberIds: ['kim', 'lee'], cancelledBy: 'kim', date: MONDAY }];

    expect(fit(people, { cancellations })).toBe(false);
  });

  test('gives way to the other’s first date', () => {
    expect(fit([person('kim', {}, { date, isFirstDate: true }), people[1]], { met })).toBe(true);
  });

  test('takes a stranger at once', () => {
    expect(fit(people)).toBe(true);
  });
});

test('"Only new people" holds on a first date and after the cut-off', () => {
  const people = [person('kim', {}, { isFirstDate: true }), person('lee', {}, { onlyNew: true })];

  expect(fit(people, { met: [['kim', 'lee']] })).toBe(false);
});

test.each([
  ['14:59', false],
  ['15:00', true],
])('at %s the day before, a slot for four that would join two fits a pair: %s', (time, fits) => {
  const date = '2027-01-12';
  const people = [
    person('kim', {}, { date }),
    person('lee', {}, { date, groupSize: 4, smallestGroup: 2 }),
  ];

  expect(fit(people, { now: mondayAt(time) })).toBe(fits);
});
