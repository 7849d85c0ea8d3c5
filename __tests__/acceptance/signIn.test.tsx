import { expectToSee, tap, type } from '@/__tests__/support/gestures';
import { openApp } from '@/__tests__/support/phone';

test('check 1: a webmail address is told to use a work email', async () => {
  await openApp();

  await type('Work email', 'kim@gmail.com');
  await tap('Email me a code');

  await expectToSee('Use your work email.');
});
