import { formatDay, formatWindow } from '@/core/time/format';

test.each([
  ['12:00', '13:00', true, '12:00–13:00'],
  ['12:00', '13:00', false, '12:00–1:00 PM'],
  ['11:30', '13:00', false, '11:30 AM–1:00 PM'],
  ['00:15', '09:00', false, '12:15–9:00 AM'],
])('%s to %s with a 24-hour clock of %s reads %s', (start, end, is24Hour, text) => {
  expect(formatWindow(start, end, is24Hour).replaceAll('\u00a0', ' ')).toBe(text);
});

test.each([
  ['2027-01-11', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-13', 'Wed 13 Jan'],
])('late on 11 January, %s is %s', (date, text) => {
  expect(formatDay(date, new Date(2027, 0, 11, 23, 30).getTime())).toBe(text);
});
