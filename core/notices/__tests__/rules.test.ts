import { isStillRelevant } from '@/core/notices/rules';
import { aMatchOf } from '@/dev/testing/plans';

const cancelled = { ...aMatchOf(['Kim', 'Lee']), state: 'cancelled' };

test('a cancellation is news for as long as somebody could be waiting', () => {
  expect(isStillRelevant('cancelled', cancelled, cancelled.window.endsAt - 1)).toBe(true);
});

test('a cancellation is no news once the window is over', () => {
  expect(isStillRelevant('cancelled', cancelled, cancelled.window.endsAt)).toBe(false);
});
