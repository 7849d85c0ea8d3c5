import { weeklyHoursOf } from '../openingHours';

const week = (workday, weekend = '') => [...Array(5).fill(workday), weekend, weekend];

test.each([
  ['Mo-Fr 11:00-14:00,17:00-22:00', week('11:00-14:00,17:00-22:00')],
  ['Mo-Fr 17:00-02:00', week('17:00-02:00')],
  ['Mo-Fr 08:00-16:00; PH off', week('08:00-16:00')],
  ['24/7', week('05:00-05:00', '05:00-05:00')],
])('"%s" becomes plain weekly hours', (tag, hours) => {
  expect(weeklyHoursOf(tag)).toEqual(hours);
});

test.each([undefined, 'ask the chef', '"by appointment"', 'May-Aug 10:00-18:00', 'off'])(
  '%j counts as not known',
  (tag) => {
    expect(weeklyHoursOf(tag)).toBeNull();
  },
);
