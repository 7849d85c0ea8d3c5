import { server } from '@/__tests__/support/server';
import { MINUTE } from '@/core/time/durations';
import { enforceRateLimit } from '@/functions/src/platform/rateLimit';

const LIMIT = { name: 'example', uses: 2, windowMs: MINUTE, message: 'Slow down.' };
const spend = (userId = 'kim') => enforceRateLimit(server.backend, userId, LIMIT);

beforeEach(async () => {
  await spend();
  await spend();
});

test('refuses a use past the limit', async () => {
  await expect(spend()).rejects.toMatchObject({
    code: 'resource-exhausted',
    message: 'Slow down.',
  });
});

test('counts each member apart', async () => {
  await expect(spend('lee')).resolves.toBeUndefined();
});

test('starts again when the period is over', async () => {
  server.clock.now += MINUTE;

  await expect(spend()).resolves.toBeUndefined();
});
