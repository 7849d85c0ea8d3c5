import { warnOfUnblocking } from '@/core/safety/unblocking';
import { aUser, MONDAY_MORNING } from '@/dev/testing/fixtures';

const warningAfter = (cancellations, ended) =>
  warnOfUnblocking(aUser({ cancellations }), ended, MONDAY_MORNING);

test('a block that ended no match is lifted without a warning', () => {
  expect(warningAfter([MONDAY_MORNING, MONDAY_MORNING], 0)).toBeUndefined();
});

test('the warning gives the count', () => {
  expect(warningAfter([], 2)).toEqual({
    startsBan: false,
    message: expect.stringContaining('will count as 2 cancellations'),
  });
});

test('the warning says when a ban would start', () => {
  expect(warningAfter([MONDAY_MORNING], 2)).toEqual({
    startsBan: true,
    message: expect.stringContaining('That makes 3 in 30 days'),
  });
});
