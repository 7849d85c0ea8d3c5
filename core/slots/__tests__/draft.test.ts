import { changeOfKind, changeOfStart, problemWith } from '@/core/slots/draft';
import { LUNCH } from '@/dev/testing/slots';

test.each([
  [{ endTime: '12:15' }, 'A lunch needs at least 30 minutes.'],
  [{ endTime: '12:00' }, 'A slot has to end after it starts.'],
  [{ endTime: '12:50' }, 'Choose a time on the quarter-hour.'],
  [{ endTime: '12:30' }, undefined],
  [{ endTime: '12:15', kind: 'coffee' }, undefined],
])('the problem with %o from noon is %s', (change, problem) => {
  expect(problemWith({ ...LUNCH, ...change })).toBe(problem);
});

test('coffee brings its usual window along', () => {
  expect(changeOfKind(LUNCH, 'coffee')).toMatchObject({ startTime: '15:00', endTime: '15:30' });
});

test('a window that the member has set survives a change of kind', () => {
  expect(changeOfKind({ ...LUNCH, startTime: '11:30' }, 'coffee')).toEqual({ kind: 'coffee' });
});

test.each([
  ['11:45', '13:00'],
  ['12:45', '13:15'],
  ['23:30', '23:45'],
])('a lunch until 13:00 that is moved to start at %s ends at %s', (startTime, endTime) => {
  expect(changeOfStart(LUNCH, startTime)).toEqual({ startTime, endTime });
});
