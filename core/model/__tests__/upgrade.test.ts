import { upgradeMatch, upgradeMessage, upgradeSlot } from '@/core/model/upgrade';
import { aSlot, aUser } from '@/dev/testing/fixtures';

test.each([
  [{ state: 'open', matchId: null }, null],
  [{ state: 'expired', matchId: null }, 'unmatched'],
  [{ state: 'cancelled', matchId: null }, 'deleted'],
  [{ state: 'cancelled', matchId: 'match' }, 'cancelled'],
  [{ state: 'cancelled', matchId: null, endReason: 'away' }, 'away'],
])('a slot stored as %j has the end reason %j', (slot, endReason) => {
  expect(upgradeSlot({ ...slot, date: '2027-01-11' }).endReason).toBe(endReason);
});

test('a cancelled match of format 1 keeps who left', () => {
  expect(upgradeMatch({ memberIds: [], state: 'cancelled', cancelledBy: 'kim' })).toMatchObject({
    endReason: 'memberLeft',
    cancelledBy: 'kim',
  });
});

test.each([
  ['system', 'matched'],
  ['kim', undefined],
])('a time that %s proposed in format 1 has the event %s', (senderId, event) => {
  const message = { type: 'time', senderId, payload: { time: '12:00' } };

  expect(upgradeMessage(message).payload).toEqual({ time: '12:00', event });
});

test('a Monday slot of format 1 has its cut-off on Friday at 15:00', () => {
  const { cutOffAt, ...stored } = aSlot(aUser());

  expect(upgradeSlot(stored).cutOffAt).toBe(Date.parse('2027-01-08T15:00+02:00'));
});
