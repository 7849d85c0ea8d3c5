import { describeAge } from '@/core/location/wording';
import { DAY, MINUTE } from '@/core/time/durations';
import { MONDAY_MORNING } from '@/dev/testing/fixtures';

test.each([
  ['Updated just now', 'gps', 0],
  ['Updated 12 minutes ago', 'gps', 12 * MINUTE],
  ['Confirmed 3 days ago', 'manual', 3.6 * DAY],
])('says "%s"', (words, source, age) => {
  expect(describeAge({ source, locatedAt: MONDAY_MORNING }, MONDAY_MORNING + age)).toBe(words);
});

test('gives no age to a location that is ahead of the phone’s clock', () => {
  const location = { source: 'gps', locatedAt: MONDAY_MORNING + 5 * MINUTE };

  expect(describeAge(location, MONDAY_MORNING)).toBe('Updated just now');
});
