import { describeSplit } from '@/core/games/balance';

test.each([
  ['', 'Nobody picked'],
  ['B', 'Just one pick'],
  ['AA', 'Great minds'],
  ['BBB', 'Great minds'],
  ['AB', 'A perfect split'],
  ['ABBA', 'A perfect split'],
  ['AAB', 'One stands alone'],
  ['ABBB', 'One stands alone'],
])('the picks "%s" are summed up as "%s"', (picks, verdict) => {
  const answers = [...picks].map((choice, index) => ({ userId: `member ${index}`, choice }));

  expect(describeSplit(answers)).toBe(verdict);
});
