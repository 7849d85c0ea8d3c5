import { datesAhead } from '@/core/slots/dates';
import {
  isSelected,
  NO_DAYS,
  toggleDate,
  toggleWeekday,
  withOnlyDate,
} from '@/core/slots/selection';
import { MONDAY } from '@/dev/testing/fixtures';

const TUESDAYS = ['2027-01-12', '2027-01-19'];

const tap = (selection, date) => toggleDate(selection, date, TUESDAYS, MONDAY);
const chosenIn = (selection) => TUESDAYS.filter((date) => isSelected(date, selection));
const bothTuesdays = toggleWeekday(NO_DAYS, 2, []);

test('a weekday selects both of its dates', () => {
  expect(chosenIn(bothTuesdays)).toEqual(TUESDAYS);
});

test('a weekday leaves its closed date off', () => {
  expect(chosenIn(toggleWeekday(NO_DAYS, 2, [TUESDAYS[0]]))).toEqual([TUESDAYS[1]]);
});

test('a date selects only itself', () => {
  expect(chosenIn(tap(NO_DAYS, TUESDAYS[1]))).toEqual([TUESDAYS[1]]);
});

test('one date of a weekday can be switched off', () => {
  expect(chosenIn(tap(bothTuesdays, TUESDAYS[1]))).toEqual([TUESDAYS[0]]);
});

test('switching off both dates clears the weekday', () => {
  expect(TUESDAYS.reduce(tap, bothTuesdays)).toEqual(NO_DAYS);
});

test('today alone does not turn into a date in two weeks when its time passes', () => {
  const today = withOnlyDate(NO_DAYS, MONDAY, MONDAY);

  const offered = datesAhead([1], '12:00', { date: MONDAY, time: '12:01' });

  expect(offered.filter((date) => isSelected(date, today))).toEqual([]);
});
