import { describeSplit } from '@/core/games/balance';

test.each([
  ['', 'Nobody picked'],
  ['B', 'Just one pick'],
  ['AA', 'You all agree'],
  ['BBB', 'You all agree'],
  ['AB', 'Half and half'],
  ['ABBA', 'Half and half'],
  ['AAB', 'Only one disagrees'],
  ['ABBB', 'Only one disagrees'],
])('the picks "%s" are summed up as "%s"', (picks, verdict) => {
  const answers = [...picks].map((choice, index) => ({ userId: `member ${index}`, choice }));

  expect(describeSplit(answers)).toBe(verdict);
});
