import { offerForToday } from '@/core/slots/today';
import { aSlot, aUser, MONDAY } from '@/dev/testing/fixtures';
import { LUNCH } from '@/dev/testing/slots';

const USUAL = [LUNCH, { ...LUNCH, kind: 'coffee', startTime: '15:00', endTime: '15:30' }];

test.each([
  ['09:00', 'lunch', '12:00'],
  ['12:20', 'lunch', '12:30'],
  ['12:30', 'coffee', '15:00'],
])('at %s it offers %s from %s', (time, kind, startTime) => {
  expect(offerForToday(USUAL, [], { date: MONDAY, time })).toMatchObject({ kind, startTime });
});

test('with lunch posted it offers coffee', () => {
  expect(offerForToday(USUAL, [aSlot(aUser())], { date: MONDAY, time: '09:00' }).kind).toBe(
    'coffee',
  );
});

test.each([
  ['in the evening', MONDAY, '18:00'],
  ['on a Saturday', '2027-01-16', '09:00'],
])('%s it offers nothing', (_, date, time) => {
  expect(offerForToday(USUAL, [], { date, time })).toBeUndefined();
});
