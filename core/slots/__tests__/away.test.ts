import { absenceSchema, withDayPicked } from '@/core/slots/away';

const days = (from, to = from) => ({ from: `2027-01-${from}`, to: `2027-01-${to}` });

test.each([
  ['a first tap picks one day', null, days(13)],
  ['a later day closes the range', days(11), days(11, 13)],
  ['an earlier day starts again', days(15), days(13)],
  ['a third tap starts again', days(11, 12), days(13)],
])('%s', (_, before, after) => {
  expect(withDayPicked(before, '2027-01-13')).toEqual(after);
});

test.each([
  [days(13, 12), 'The last day can’t be before the first.'],
  [{ from: '2027-01-11', to: '2028-02-01' }, 'Choose at most a year.'],
])('%o is refused', (away, message) => {
  expect(() => absenceSchema.parse(away)).toThrow(message);
});
