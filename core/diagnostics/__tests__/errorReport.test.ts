import * as fc from 'fast-check';

import { errorReportSchema, toErrorReport } from '@/core/diagnostics/errorReport';

test('keeps the function and the place of each frame that Hermes prints', () => {
  const error = new TypeError('undefined is not a function');
  error.stack = [
    'TypeError: undefined is not a function',
    '    at saveSlot (address at /Users/kim/main.jsbundle:1:48213)',
    '    at apply (native)',
    '    at index.android.bundle:1:77',
  ].join('\n');

  expect(toErrorReport(error)).toEqual({
    name: 'TypeError',
    code: null,
    frames: ['saveSlot:1:48213', 'anonymous:1:77'],
  });
});

test('keeps nothing of a message, not even a line that looks like a frame', () => {
  const error = new Error('kim@acme.test wrote:\n    at Nokka (by 12:30:00)');

  expect(JSON.stringify(toErrorReport(error))).not.toMatch(/kim|Nokka/);
});

test('keeps the code of a Firebase error', () => {
  const error = Object.assign(new Error(), { code: 'auth/network-request-failed' });

  expect(toErrorReport(error).code).toBe('auth/network-request-failed');
});

test('makes a report that the server takes of anything that is thrown', () =>
  fc.assert(
    fc.property(fc.anything(), (thrown) => {
      expect(errorReportSchema.safeParse(toErrorReport(thrown)).error).toBeUndefined();
    }),
    { seed: 7 },
  ));
