import { calendarEventOf } from '@/core/matches/calendarEvent';
import { MINUTE } from '@/core/time/durations';
import { aMatchOf, confirmedAt, NOKKA } from '@/dev/testing/plans';

test.each([
  ['lunch', '14:00', 60],
  ['coffee', '14:00', 30],
  ['lunch', '12:45', 45],
])('%s at noon in a window until %s lasts %i minutes', (kind, endTime, minutes) => {
  const match = confirmedAt(NOKKA, aMatchOf(['Kim', 'Lee'], { kind, endTime }));

  const { startsAt, endsAt } = calendarEventOf(match, 'kim');

  expect(endsAt - startsAt).toBe(minutes * MINUTE);
});
