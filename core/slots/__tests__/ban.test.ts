import { afterCancellation, banEndsAt } from '@/core/slots/ban';
import { DAY } from '@/core/time/durations';

const NOW = 100 * DAY;

const cancelledDaysAgo = (...days) => ({
  cancellations: days.map((ago) => NOW - ago * DAY),
  bannedUntil: null,
});

test('a second cancellation bans nobody', () => {
  expect(afterCancellation(cancelledDaysAgo(1), NOW).bannedUntil).toBeNull();
});

test('the third in 30 days bans for 7 days', () => {
  expect(afterCancellation(cancelledDaysAgo(29, 1), NOW).bannedUntil).toBe(NOW + 7 * DAY);
});

test('a fourth in 30 days bans again', () => {
  expect(afterCancellation(cancelledDaysAgo(29, 20, 10), NOW).bannedUntil).toBe(NOW + 7 * DAY);
});

test('a cancellation is forgotten after 30 days', () => {
  expect(afterCancellation(cancelledDaysAgo(30, 1), NOW)).toEqual(cancelledDaysAgo(1, 0));
});

test('a ban ends by itself', () => {
  expect(banEndsAt({ cancellations: [], bannedUntil: NOW }, NOW)).toBeNull();
});
