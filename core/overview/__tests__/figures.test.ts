import { range } from 'es-toolkit';

import { countFigures, NO_FIGURES } from '@/core/overview/figures';
import { MONDAY } from '@/dev/testing/fixtures';

const slotsOf = (people, matchId = null) =>
  [...people].map((userId) => ({ userId, date: MONDAY, matchId }));
const count = (activity) => countFigures({ slots: [], meals: [], answers: [], ...activity });

test('four people give no figure, however often they meet', () => {
  const meals = range(10).map((index) => ({ id: `m${index}`, isFirstMeeting: true }));

  expect(count({ meals, slots: meals.flatMap(({ id }) => slotsOf('abcd', id)) })).toEqual(
    NO_FIGURES,
  );
});

test('the meals of four people are hidden among many who posted', () => {
  const slots = [...slotsOf('abcd', 'm'), ...slotsOf('efgh')];

  expect(count({ slots, meals: [{ id: 'm' }] })).toMatchObject({ activeMembers: 8, meals: null });
});

test('the first meetings of two people are hidden among many meals', () => {
  const slots = [...slotsOf('abcd', 'again'), ...slotsOf('ef', 'first')];
  const meals = [{ id: 'again' }, { id: 'first', isFirstMeeting: true }];

  expect(count({ slots, meals })).toMatchObject({ meals: 2, firstMeetings: null });
});

test('five people without a match have had no meals', () => {
  expect(count({ slots: slotsOf('abcde') })).toMatchObject({ meals: 0, matchedPercent: 0 });
});

test.each([
  ['aabbccdd', null],
  ['abcde', 80],
])('the ratings of %s give the share %s', (raters, percent) => {
  const answers = [...raters].map((userId) => ({ userId, meetAgain: userId !== 'a' }));

  expect(count({ slots: slotsOf('abcdefgh'), answers }).meetAgainPercent).toBe(percent);
});
