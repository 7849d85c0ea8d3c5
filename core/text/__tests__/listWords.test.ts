import { listWords } from '@/core/text/listWords';

test.each([
  [['Kim'], 'Kim'],
  [['Kim', 'Lee'], 'Kim and Lee'],
  [['Kim', 'Lee', 'Oli'], 'Kim, Lee and Oli'],
])('lists %j as "%s"', (words, list) => {
  expect(listWords(words)).toBe(list);
});
