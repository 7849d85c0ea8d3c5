import { afterAnswering, silenceDeadline } from '@/core/matches/silence';
import { instantAt } from '@/core/time/zones';
import { HELSINKI_ZONE } from '@/dev/testing/fixtures';
import { aMatchOf } from '@/dev/testing/plans';

const DATES = { Mon: '2027-01-11', Tue: '2027-01-12', Wed: '2027-01-13' };
const at = (moment) => instantAt(DATES[moment.slice(0, 3)], moment.slice(4), HELSINKI_ZONE);

const wednesdayLunch = aMatchOf(['Kim', 'Lee'], { date: DATES.Wed });
const answered = afterAnswering(wednesdayLunch, 'kim', at('Mon 10:00'));

test.each([
  ['Mon 10:00', 'Tue 15:00'],
  ['Tue 14:00', 'Tue 16:00'],
  ['Tue 17:30', 'Wed 09:30'],
  ['Tue 23:00', 'Wed 10:00'],
  ['Wed 06:00', 'Wed 10:00'],
])('for a Wednesday, who answers on %s waits until %s', (answer, deadline) => {
  const match = afterAnswering(wednesdayLunch, 'kim', at(answer));

  expect(silenceDeadline(match, 'kim', at(answer))).toBe(at(deadline));
});

test('a second answer moves no deadline', () => {
  expect(afterAnswering(answered, 'kim', at('Tue 17:00'))).toEqual(answered);
});

test.each([
  ['for the silent member', answered, 'lee', 'Tue 16:00'],
  [
    'once everyone has answered',
    afterAnswering(answered, 'lee', at('Tue 10:00')),
    'kim',
    'Tue 16:00',
  ],
  ['after the meal', answered, 'kim', 'Wed 13:00'],
  [
    'for an answer just before the meal',
    afterAnswering(wednesdayLunch, 'kim', at('Wed 11:30')),
    'kim',
    'Wed 11:30',
  ],
])('there is no deadline %s', (_, match, userId, moment) => {
  expect(silenceDeadline(match, userId, at(moment))).toBeNull();
});
