import { whyNoGames } from '@/core/games/players';
import { aMatchOf } from '@/dev/testing/plans';

const pair = aMatchOf(['Kim', 'Lee']);

test('two members can play', () => {
  expect(whyNoGames(pair)).toBeNull();
});

test('a member whose partner has deleted their account cannot play alone', () => {
  expect(whyNoGames({ ...pair, cards: { kim: pair.cards.kim } })).toMatch('Nobody is left');
});
