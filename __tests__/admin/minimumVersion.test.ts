import { server } from '@/__tests__/support/server';

import { admin } from './operator';

test('the minimum version is stored where the app reads it', async () => {
  await admin('minimum-version', '1.0.1');

  expect(await server.read('config/app')).toEqual({ minimumVersion: '1.0.1' });
});

test.each([
  ['latest', 'Write the version like 1.2.0.'],
  ['99.0.0', 'that would lock everybody out'],
])('%s is refused', (version, cause) =>
  expect(admin('minimum-version', version)).rejects.toThrow(cause),
);
