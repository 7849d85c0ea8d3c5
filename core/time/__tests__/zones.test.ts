import { dateAt, instantAt } from '@/core/time/zones';

test.each([
  ['2027-03-26', '2027-03-26T10:00:00Z'],
  ['2027-03-29', '2027-03-29T09:00:00Z'],
])('noon in Helsinki on %s is %s', (date, utc) => {
  expect(instantAt(date, '12:00', 'Europe/Helsinki')).toBe(Date.parse(utc));
});

test('a morning in Seoul is a day ahead of UTC', () => {
  expect(dateAt(Date.parse('2027-01-10T23:00:00Z'), 'Asia/Seoul')).toBe('2027-01-11');
});
