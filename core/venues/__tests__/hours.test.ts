import { isClosedAt } from '../hours';
import { describeHours } from '../wording';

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

test.each([
  [{ hours: null }, MONDAY, 'Opening hours not known'],
  [{ hours: MONDAYS_ONLY }, MONDAY, 'Open on Mondays 11:00–14:00, 17:00–01:00'],
  [{ hours: MONDAYS_ONLY, isClosed: true }, TUESDAY, 'Closed on Tuesdays'],
  [
    { hours: ['17:00-23:00'], isClosed: true },
    MONDAY,
    'Closed at 12:00\nOpen on Mondays 17:00–23:00',
  ],
  [{ hours: ['05:00-05:00'] }, MONDAY, 'Open on Mondays all day'],
])('%j on %s reads "%s"', (venue, date, text) => {
  expect(describeHours(venue, { date, time: '12:00' }, true)).toBe(text);
});
