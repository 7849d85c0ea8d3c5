import { expectToSee, tap } from '@/__tests__/support/gestures';
import { openApp, stage } from '@/__tests__/support/phone';

test('after a screen has crashed, the member can start again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const now = jest.fn(() => {
    throw new Error('The clock is broken.');
  });
  await openApp(await stage.addMember(), { now });
  await expectToSee('Noonish has stopped');
  now.mockImplementation(Date.now);

  await tap('Start again');

  await expectToSee('New slot');
});
