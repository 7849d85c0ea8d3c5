import { matchesToRate } from '@/core/ratings/rules';
import { DAY, HOUR } from '@/core/time/durations';
import { aMatch, aUser, MONDAY_MORNING as now } from '@/dev/testing/fixtures';

const rater = { userId: 'kim', blockedIds: [] };

function metAgo(time, fields = {}) {
  return { ...aMatch([aUser(), aUser()]).match, meetsAt: now - time, ...fields };
}

test('Home asks about the latest meal first', () => {
  const [earlier, later] = [metAgo(DAY), metAgo(HOUR)];

  expect(matchesToRate([earlier, later], [], rater, now)).toEqual([later, earlier]);
});

test('Home does not ask about a meal that is rated', () => {
  const match = metAgo(DAY);

  expect(matchesToRate([match], [{ matchId: match.id }], rater, now)).toEqual([]);
});

test.each([
  ['began less than an hour ago', metAgo(HOUR - 1)],
  ['was a week ago', metAgo(7 * DAY)],
  ['was cancelled', metAgo(DAY, { state: 'cancelled' })],
  [
    'was cancelled before its agreed time',
    metAgo(DAY, { state: 'cancelled', meetTime: '12:30', cancelledAt: now + 3.25 * HOUR }),
  ],
])('Home does not ask about a meal that %s', (_, match) => {
  expect(matchesToRate([match], [], rater, now)).toEqual([]);
});
