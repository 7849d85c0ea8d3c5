import { tzOffset } from '@date-fns/tz';
import * as fc from 'fast-check';

import { WEEKDAYS } from '@/core/model/slot';
import { clockAtOffset, datesAhead, workWeeksOf } from '@/core/slots/dates';
import { nextRenewalAt, placement, slotsAhead } from '@/core/slots/placement';
import { DAY } from '@/core/time/durations';
import { quarterHours } from '@/core/time/wallClock';
import { aUser, MONDAY, MONDAY_MORNING } from '@/dev/testing/fixtures';
import { LOS_ANGELES, LUNCH, SEOUL } from '@/dev/testing/slots';

const iso = (instant) => new Date(instant).toISOString().replace(':00.000', '');

function slotsFor(location, now, weekdays, settings = {}) {
  const series = { id: 'series', settings: { ...LUNCH, ...settings }, weekdays, skippedDates: [] };
  return slotsAhead(series, aUser(location), new Date(now).getTime());
}

const datesAndStarts = (slots) => slots.map(({ date, startsAt }) => [date, iso(startsAt)]);

test('today counts until the start', () => {
  expect(datesAhead([1], '12:00', { date: MONDAY, time: '11:59' })).toEqual([MONDAY, '2027-01-18']);
});

test('from the start on, the same day in two weeks takes its place', () => {
  expect(datesAhead([1], '12:00', { date: MONDAY, time: '12:00' })).toEqual([
    '2027-01-18',
    '2027-01-25',
  ]);
});

test('lunch stays at noon across a clock change', () => {
  expect(datesAndStarts(slotsFor({}, '2027-03-22T07:00Z', [1]))).toEqual([
    ['2027-03-22', '2027-03-22T10:00Z'],
    ['2027-03-29', '2027-03-29T09:00Z'],
  ]);
});

test('a Monday morning in Seoul is a Monday, though it is Sunday in UTC', () => {
  const slots = slotsFor(SEOUL, '2027-01-10T22:00Z', [1], { startTime: '08:00', endTime: '08:45' });

  expect(datesAndStarts(slots)).toEqual([
    ['2027-01-11', '2027-01-10T23:00Z'],
    ['2027-01-18', '2027-01-17T23:00Z'],
  ]);
});

test('a Friday evening in Los Angeles is a Friday, though it is Saturday in UTC', () => {
  const evening = { startTime: '18:00', endTime: '19:00' };

  expect(datesAndStarts(slotsFor(LOS_ANGELES, '2027-01-16T01:00Z', [5], evening))).toEqual([
    ['2027-01-15', '2027-01-16T02:00Z'],
    ['2027-01-22', '2027-01-23T02:00Z'],
  ]);
});

describe('in any zone at any time', () => {
  const moments = fc.record({
    timeZone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    now: fc.integer({ min: MONDAY_MORNING, max: MONDAY_MORNING + 365 * DAY }),
    startTime: fc.constantFrom(...quarterHours('00:00', '23:15')),
    weekday: fc.constantFrom(...WEEKDAYS),
  });
  const assertAlways = (check) =>
    fc.assert(fc.property(moments, check), { seed: 14, numRuns: 300 });

  test('a weekday gives exactly two slots', () =>
    assertAlways(({ timeZone, now, startTime, weekday }) => {
      expect(slotsFor({ timeZone }, now, [weekday], { startTime })).toHaveLength(2);
    }));

  test('the preview, which knows only the offset, has the dates that the server posts', () =>
    assertAlways(({ timeZone, now, startTime }) => {
      const clock = clockAtOffset(now, tzOffset(timeZone, new Date(now)));
      const posted = slotsFor({ timeZone }, now, WEEKDAYS, { startTime });

      expect(datesAhead(WEEKDAYS, startTime, clock)).toEqual(posted.map(({ date }) => date));
    }));
});

test.each([
  ['2027-01-10T21:59Z', '2027-01-10T22:00Z'],
  ['2027-01-10T22:00Z', '2027-01-11T22:00Z'],
])('at %s, a repeat in Seoul is next renewed at %s', (now, renewal) => {
  expect(iso(nextRenewalAt(aUser(SEOUL), Date.parse(now)))).toBe(renewal);
});

test('a month that starts on a Saturday has no empty first week', () => {
  const mondays = workWeeksOf(new Date(2027, 4, 15)).map(([monday]) => monday);

  expect(mondays).toEqual(['2027-05-03', '2027-05-10', '2027-05-17', '2027-05-24', '2027-05-31']);
});

test('a window that starts in the gap of a clock change keeps its length', () => {
  const inCairo = aUser({ lat: 30.04, lng: 31.24, timeZone: 'Africa/Cairo' });

  const { startsAt, endsAt } = placement(
    { date: '2027-04-30', startTime: '00:45', endTime: '01:15' },
    inCairo,
  );

  expect([iso(startsAt), iso(endsAt)]).toEqual(['2027-04-29T22:45Z', '2027-04-29T23:15Z']);
});
