import { createFunctions } from '@/functions/src/createFunctions';
import { triggers } from '@/functions/src/features';

test('every trigger is deployed to be retried when it fails', () => {
  // This is what the Firebase CLI reads from each function.
  const deployed = Object.values(createFunctions(jest.fn())).map((handler) => handler.__endpoint);

  const retried = deployed
    .filter(({ eventTrigger }) => eventTrigger?.retry)
    .map(({ eventTrigger }) => eventTrigger.eventFilterPathPatterns.document);

  expect(new Set(retried)).toEqual(
    new Set(Object.values(triggers).map(({ document }) => document)),
  );
});

test('a backend that can’t be built gives its reason on the second call too', async () => {
  const { requestCode } = createFunctions(() => {
    throw new Error('SMTP_URL is not set.');
  });
  const request = { rawRequest: new Headers() };
  await Promise.allSettled([requestCode.run(request)]);

  await expect(requestCode.run(request)).rejects.toThrow('SMTP_URL is not set.');
});
