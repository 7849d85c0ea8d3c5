import { clashingDates } from '@/core/slots/overlap';
import { aSlot, aUser, MONDAY } from '@/dev/testing/fixtures';

const kim = aUser();
const lunch = aSlot(kim);

test.each([
  ['a quarter-hour in common', { startTime: '12:45', endTime: '13:30' }],
  ['a coffee inside it', { kind: 'coffee', startTime: '12:15', endTime: '12:30' }],
  ['a matched slot', { state: 'matched' }],
])('a lunch clashes with %s', (_, fields) => {
  expect(clashingDates([lunch], [aSlot(kim, fields)])).toEqual([MONDAY]);
});

test.each([
  ['a window that ends at its start', { startTime: '11:00', endTime: '12:00' }],
  ['a window that starts at its end', { startTime: '13:00', endTime: '14:00' }],
  ['another date', { date: '2027-01-12' }],
  ['a cancelled slot', { state: 'cancelled' }],
  ['an expired slot', { state: 'expired' }],
  ['itself before an edit', { id: lunch.id }],
])('a lunch does not clash with %s', (_, fields) => {
  expect(clashingDates([lunch], [aSlot(kim, fields)])).toEqual([]);
});
