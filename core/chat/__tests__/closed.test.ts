import { whyClosed } from '@/core/chat/closed';
import { aMatchOf } from '@/dev/testing/plans';

const pair = aMatchOf(['Kim', 'Lee']);

test('the chat of two members is open', () => {
  expect(whyClosed(pair)).toBeNull();
});

test('a pair’s chat closes when one of them deletes their account', () => {
  expect(whyClosed({ ...pair, cards: { kim: pair.cards.kim } })).toMatch('Nobody is left');
});
