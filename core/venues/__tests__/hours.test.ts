import { isClosedAt } from '../hours';

const [MONDAY, TUESDAY] = ['2027-01-11', '2027-01-12'];
const MONDAYS_ONLY = ['11:00-14:00,17:00-01:00', '', '', '', '', '', ''];

test.each([
  [MONDAY, '10:45', true],
  [MONDAY, '11:00', false],
  [MONDAY, '14:00', true],
  [MONDAY, '23:45', false],
  [MONDAY, '00:30', true],
  [TUESDAY, '00:30', false],
  [TUESDAY, '12:00', true],
])('on %s at %s, closed is %s', (date, time, isClosed) => {
  expect(isClosedAt(MONDAYS_ONLY, date, time)).toBe(isClosed);
});

test('a venue that never closes is open', () => {
  expect(isClosedAt(Array(7).fill('05:00-05:00'), MONDAY, '12:00')).toBe(false);
});
