import { upgradeMatch, upgradeMessage, upgradeSlot } from '@/core/model/upgrade';

test.each([
  [{ state: 'open', matchId: null }, null],
  [{ state: 'expired', matchId: null }, 'unmatched'],
  [{ state: 'cancelled', matchId: null }, 'deleted'],
  [{ state: 'cancelled', matchId: 'match' }, 'cancelled'],
  [{ state: 'cancelled', matchId: null, endReason: 'away' }, 'away'],
])('a slot stored as %j has the end reason %j', (slot, endReason) => {
  expect(upgradeSlot(slot).endReason).toBe(endReason);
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
