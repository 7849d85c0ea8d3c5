import { promptFor } from '@/core/location/prompt';
import { DAY } from '@/core/time/durations';
import { HELSINKI, metresNorth, MONDAY_MORNING } from '@/dev/testing/fixtures';

function promptWhen({ source = 'gps', age = 0, ...tracking }) {
  const location = { position: HELSINKI, source, locatedAt: MONDAY_MORNING };
  const atRest = { earlier: null, access: 'granted', isRefreshing: false };
  return promptFor(location, { ...atRest, ...tracking }, MONDAY_MORNING + age);
}

test('asks nothing about a location of exactly 7 days', () => {
  expect(promptWhen({ age: 7 * DAY })).toBeNull();
});

test.each(['gps', 'manual'])('asks to confirm a %s location older than 7 days', (source) => {
  expect(promptWhen({ source, age: 7 * DAY + 1 })).toEqual({ kind: 'stale', days: 7 });
});

test('waits for a refresh before it calls a location stale', () => {
  expect(promptWhen({ age: 8 * DAY, isRefreshing: true })).toBeNull();
});

test('says nothing of a move under 1 km', () => {
  expect(promptWhen({ earlier: metresNorth(999) })).toBeNull();
});

test('offers the earlier location after a move over 1 km', () => {
  const earlier = metresNorth(1001);

  expect(promptWhen({ earlier })).toEqual({ kind: 'moved', earlier, movedM: expect.closeTo(1001) });
});

test('says why a location can no longer follow the phone', () => {
  expect(promptWhen({ access: 'blocked' })).toEqual({ kind: 'noAccess', problem: 'blocked' });
});

test('still asks to confirm a stale location that can’t follow the phone', () => {
  expect(promptWhen({ access: 'blocked', age: 8 * DAY })).toMatchObject({ kind: 'stale' });
});

test('doesn’t trouble a pinned location about permission', () => {
  expect(promptWhen({ source: 'manual', access: 'blocked' })).toBeNull();
});

test('offers to set the exact place of a pin that is only a town', () => {
  const location = { position: HELSINKI, source: 'manual', locatedAt: 0, isRough: true };

  expect(promptFor(location, {}, MONDAY_MORNING)).toEqual({ kind: 'rough' });
});
