import { callerNetwork } from '@/functions/src/platform/callerNetwork';

test.each([
  ['203.0.113.7', '198.51.100.1, 203.0.113.7'],
  ['203.0.113.7', '::ffff:203.0.113.7'],
  ['2001:db8:0:1::1', '2001:db8::1:a:b:c:d'],
])('%s and %s are one caller', (a, b) => {
  expect(callerNetwork(a)).toBe(callerNetwork(b));
});

test.each([
  ['203.0.113.7', '203.0.113.8'],
  ['2001:db8:0:1::1', '2001:db8:0:2::1'],
])('%s and %s are two callers', (a, b) => {
  expect(callerNetwork(a)).not.toBe(callerNetwork(b));
});
