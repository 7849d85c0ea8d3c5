import { matchListRows } from '@/core/chat/matchList';
import { MINUTE } from '@/core/time/durations';
import { aMatch, aUser, MONDAY, MONDAY_MORNING } from '@/dev/testing/fixtures';

const on = (date, fields = {}) => ({
  ...aMatch([aUser(), aUser()], { date }).match,
  id: date,
  ...fields,
});
const listed = (matches, now = MONDAY_MORNING) => matchListRows(matches, now).map(({ id }) => id);

test('the next meal comes first, and the past starts with the latest', () => {
  const matches = [on('2027-01-13'), on('2027-01-12'), on('2027-01-07'), on('2027-01-08')];

  expect(listed(matches)).toEqual([
    'Upcoming',
    '2027-01-12',
    '2027-01-13',
    'Past',
    '2027-01-08',
    '2027-01-07',
  ]);
});

test('a meal that is under way is still upcoming', () => {
  const match = on(MONDAY);

  expect(listed([match], match.meetsAt + 10 * MINUTE)).toEqual(['Upcoming', MONDAY]);
});

test('a cancelled match is past, whatever its date', () => {
  expect(listed([on('2027-01-13', { state: 'cancelled' })])).toEqual(['Past', '2027-01-13']);
});
