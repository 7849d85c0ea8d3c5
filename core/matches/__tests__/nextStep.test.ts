import { nextStep } from '@/core/matches/nextStep';
import { instantAt } from '@/core/time/zones';
import { HELSINKI_ZONE, MONDAY } from '@/dev/testing/fixtures';
import { aMatchOf, confirmedAt, KITCHEN, NOKKA } from '@/dev/testing/plans';

const proposal = (choice, userId) => ({ id: 'proposal', choice, acceptedBy: [userId] });

const fresh = aMatchOf(['Kim', 'Lee']);
const timed = { ...fresh, timeProposal: proposal('12:00', 'kim') };
const confirmed = confirmedAt(NOKKA, fresh);

test.each([
  ['acceptTime', 'a new match', fresh, '09:00'],
  ['pickPlace', 'an accepted time', timed, '09:00'],
  [
    'acceptPlace',
    'a partner’s place',
    { ...timed, placeProposal: proposal(NOKKA, 'lee') },
    '09:00',
  ],
  ['wait', 'the member’s own place', { ...timed, placeProposal: proposal(NOKKA, 'kim') }, '09:00'],
  ['proposeTime', 'a time that has passed', timed, '12:05'],
  ['none', 'a window with no time left', timed, '12:50'],
  ['directions', 'a confirmed plan', confirmed, '09:00'],
  ['directions', 'running late', confirmed, '12:10'],
  ['acceptTime', 'a change', { ...confirmed, timeProposal: proposal('12:30', 'lee') }, '09:00'],
  ['none', 'a place without a pin', confirmedAt(KITCHEN, fresh), '09:00'],
  ['none', 'a meal that is over', confirmed, '13:00'],
  ['none', 'a cancelled match', { ...confirmed, state: 'cancelled' }, '09:00'],
])('is %s for %s', (step, _, match, time) => {
  expect(nextStep(match, 'kim', instantAt(MONDAY, time, HELSINKI_ZONE))).toBe(step);
});
