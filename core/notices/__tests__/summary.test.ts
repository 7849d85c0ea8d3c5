import { bannerFor, newestOfEach } from '@/core/notices/summary';
import { DAY } from '@/core/time/durations';
import { MONDAY_MORNING } from '@/dev/testing/fixtures';
import { aMatchOf, confirmedAt, NOKKA } from '@/dev/testing/plans';

const kim = { userId: 'kim', now: MONDAY_MORNING - 5 * DAY, is24Hour: true };
const match = aMatchOf(['Kim', 'Lee']);
const confirmed = confirmedAt(NOKKA, match);
const cancelled = { ...confirmed, state: 'cancelled' };
const message = { senderId: 'lee', body: 'On my way' };

test.each([
  ['matched', match, 'Lunch with Lee · Mon 11 Jan · 12:00–13:00', 'Chat'],
  ['confirmed', confirmed, 'Lunch with Lee · Mon 11 Jan · 12:00 · Nokka', 'Chat'],
  ['cancelled', cancelled, 'Lunch with Lee · Mon 11 Jan · 12:00', 'Chat'],
  ['message', match, 'On my way', 'Chat'],
  ['rate', confirmed, 'Lunch with Lee is ready to rate.', 'Rating'],
  ['repeatPaused', undefined, expect.stringContaining('resume'), 'Home'],
])('a notice of type %s has its words and its screen', (type, about, body, screen) => {
  expect(bannerFor([{ type, match: about, message }], kim)).toMatchObject({
    body,
    destination: { screen },
  });
});

test('notices that arrive together make one banner', () => {
  const news = [
    { type: 'matched', match },
    { type: 'matched', match: aMatchOf(['Kim', 'Oli']) },
    { type: 'message', match, message },
    { type: 'cancelled', match: cancelled },
  ];

  expect(bannerFor(news, kim).body).toBe(
    '1 cancelled match, 2 new matches and 1 chat with new messages.',
  );
});

test('a match that was cancelled meanwhile is not announced as new', () => {
  const news = ['matched', 'confirmed', 'cancelled'].map((type) => ({ type, match: cancelled }));

  expect(bannerFor(news, kim).title).toBe('Match cancelled');
});

test('news of a meal that is long over makes no banner', () => {
  const news = ['matched', 'confirmed', 'rate'].map((type) => ({ type, match: confirmed }));

  expect(bannerFor(news, { ...kim, now: MONDAY_MORNING + 2 * DAY })).toBeNull();
});

test('only the newest message of each chat is kept', () => {
  const payloads = [
    { id: '1', type: 'message', matchId: 'a' },
    { id: '2', type: 'message', matchId: 'b' },
    { id: '3', type: 'message', matchId: 'a' },
  ];

  expect(newestOfEach(payloads).map(({ id }) => id)).toEqual(['3', '2']);
});
