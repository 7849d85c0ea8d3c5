import { remindersFor } from '@/core/notices/reminders';
import { MINUTE } from '@/core/time/durations';
import { MONDAY_MORNING } from '@/dev/testing/fixtures';
import { aMatchOf, confirmedAt, NOKKA } from '@/dev/testing/plans';

const kim = { userId: 'kim', now: MONDAY_MORNING, is24Hour: true };
const proposed = aMatchOf(['Kim', 'Lee']);
const confirmed = confirmedAt(NOKKA, proposed);

test('a confirmed plan has a reminder a quarter of an hour ahead', () => {
  expect(remindersFor([confirmed], kim)).toMatchObject([
    {
      title: 'Lunch with Lee',
      body: expect.stringContaining('12:00 · Nokka. Before you go, check'),
      showsAt: confirmed.meetsAt - 15 * MINUTE,
    },
  ]);
});

test('a proposed or cancelled match has none', () => {
  expect(remindersFor([proposed, { ...confirmed, state: 'cancelled' }], kim)).toEqual([]);
});

test('a reminder whose moment has passed is not set again', () => {
  expect(remindersFor([confirmed], { ...kim, now: confirmed.meetsAt - 10 * MINUTE })).toEqual([]);
});

test('a reminder that may come an hour late is set an hour earlier', () => {
  const [{ showsAt }] = remindersFor([confirmed], kim, 60 * MINUTE);

  expect(showsAt).toBe(confirmed.meetsAt - 75 * MINUTE);
});
